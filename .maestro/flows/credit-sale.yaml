appId: com.etala.app.dev
name: credit-sale
---
- runFlow: ../subflows/open-app.yaml
- runFlow: ../subflows/sign-in.yaml
- tapOn: Cashier
- tapOn: New sale
- tapOn: Find an item
- inputText: retouche
- tapOn: Add Retouche et ourlet.*
- tapOn: Credit or edit
- tapOn: On credit
- tapOn: Customer.s name
- inputText: Client Maestro
- tapOn: Save sale
- assertVisible: Sale saved
- assertVisible: Balance due.*

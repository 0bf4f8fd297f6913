appId: com.etala.app.dev
name: publish
---
- runFlow: ../subflows/open-app.yaml
- runFlow: ../subflows/sign-in.yaml
- tapOn: Sell
- tapOn: Camera
- tapOn: Take the photo
- assertVisible: 1 of 5 photos
- tapOn: Price
- inputText: '9000'
- tapOn: Name
- inputText: Robe fleurie Maestro
- tapOn: Publish
- extendedWaitUntil:
    visible: .*Robe fleurie Maestro. is online.*
    timeout: 30000

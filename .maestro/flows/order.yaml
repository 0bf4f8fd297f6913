appId: com.etala.app.dev
name: order
---
- runFlow: ../subflows/open-app.yaml
- tapOn: Search in Abidjan
- inputText: robe wax
- pressKey: Enter
- tapOn: Robe wax manches courtes, .*
- tapOn: Message on WhatsApp
# With WhatsApp, its chat opens with the message typed and not sent.
- assertVisible: (WhatsApp is not on this phone|(?s).*Robe wax manches courtes.*Is it still available.*)

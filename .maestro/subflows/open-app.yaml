appId: com.etala.app.dev
---
- launchApp
- extendedWaitUntil:
    visible: (Where do you shop\?|Search in .*)
    timeout: 60000
- runFlow:
    when:
      visible: Where do you shop\?
    commands:
      - tapOn: Find your country
      - inputText: Ivoire
      - tapOn: Côte d.Ivoire
      - tapOn: Abidjan.*

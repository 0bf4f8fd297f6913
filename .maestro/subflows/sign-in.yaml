appId: com.etala.app.dev
env:
  SELLER_PHONE: '+2250700000001'
  FIRESTORE_URL: ${'http://' + DEV_HOST + ':8090'}
---
- tapOn: My store
- runFlow:
    when:
      visible: I already have a store
    commands:
      - tapOn: I already have a store
      - tapOn: Phone number
      - inputText: ${SELLER_PHONE}
      - tapOn: Send the code
      - assertVisible: Enter your code
      - runScript: read-code.js
      - inputText: ${output.signInCode}
- extendedWaitUntil:
    visible: Share catalogue
    timeout: 60000

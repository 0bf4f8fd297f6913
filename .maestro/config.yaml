flows:
  - flows/*
executionOrder:
  flowsOrder:
    - publish
    - order
    - credit-sale

/* global http, json, output, FIRESTORE_URL, SELLER_PHONE */

// The development SMS gateway stores each message in the Firestore emulator.
const documentsUrl = `${FIRESTORE_URL}/v1/projects/demo-etala/databases/(default)/documents`;
const response = http.get(`${documentsUrl}/dev_sms_messages/${encodeURIComponent(SELLER_PHONE)}`, {
  headers: { Authorization: 'Bearer owner' },
});
output.signInCode = json(response.body).fields.text.stringValue.slice(0, 6);

rules_version = '2';

// Everything not matched here is denied to clients: search entries, sign-in codes, rate limits,
// media files and the server's other collections. The bounds repeat domain/limits.ts.
service cloud.firestore {
  match /databases/{database}/documents {
    function getNewData() {
      return request.resource.data;
    }

    function getChangedFields() {
      return getNewData().diff(resource.data).affectedKeys();
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    // `size` counts UTF-16 units. The pattern counts code points, as the app's schemas do.
    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength
        && (value.size() <= maxLength || value.matches('(?s).{0,' + string(maxLength) + '}'));
    }

    function isNullOrText(value, maxLength) {
      return value == null || isText(value, 0, maxLength);
    }

    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9-]{1,64}');
    }

    function isName(value) {
      return isText(value, 1, 80);
    }

    function isAmount(value) {
      return isInteger(value, 1, 1000000000000);
    }

    function isStock(value) {
      return isInteger(value, 0, 1000000);
    }

    function isPhone(value) {
      return value is string && value.matches('[+][1-9][0-9]{6,14}');
    }

    function isTime(value) {
      return value is int && value >= 0;
    }

    function isNullOrTime(value) {
      return value == null || isTime(value);
    }

    function isPhotoList(value) {
      return value is list && value.size() <= 5 && value.join('').size() <= 2500;
    }

    // A trigger's event is limited to 512 KB, so hiding a larger item would leave it listed. `join`
    // rejects nested values.
    function hasEditTimes(data) {
      let times = data.field_updated_at;
      return isTime(data.updated_at)
        && times is map && times.size() <= 16
        && times.keys().concat(times.values()).join('').size() <= 800;
    }

    // Phones pull by `synced_at`, so it must be the server's time.
    function hasServerTime() {
      return getNewData().synced_at == request.time;
    }

    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isSeller() {
      return request.auth != null && request.auth.token.get('seller', false) == true;
    }

    function getSellerPath() {
      return /databases/$(database)/documents/sellers/$(request.auth.uid);
    }

    function getOwnerClaimPath() {
      return /databases/$(database)/documents/store_owners/$(request.auth.uid);
    }

    function getStorePath(storeId) {
      return /databases/$(database)/documents/stores/$(storeId);
    }

    // An ID token outlives a suspension or a deletion by up to an hour.
    function isActiveSeller() {
      return isSeller() && get(getSellerPath()).data.suspended == false;
    }

    function ownsStore(storeId) {
      return isSeller() && get(getOwnerClaimPath()).data.store_id == storeId;
    }

    function canWriteToStore(storeId) {
      return isActiveSeller() && ownsStore(storeId) && hasServerTime();
    }

    // A transaction reads a document before it creates it.
    function canGetOwnedDocument() {
      return isSeller() && (resource == null || isUser(resource.data.owner_id));
    }

    // The id of a deleted store, or of one of its items, stays in links and favourites.
    function isUnusedId(id) {
      return isId(id) && !exists(/databases/$(database)/documents/retired_ids/$(id));
    }

    function isCreatingStore(storeId) {
      return isActiveSeller()
        && !exists(getStorePath(storeId))
        && isUser(getAfter(getStorePath(storeId)).data.owner_id);
    }

    // Public projections

    // Each returned document is billed, and the caller needs no account.
    function isPageQuery() {
      return request.query.limit <= 100;
    }

    match /cities/{cityId} {
      allow get;
      allow list: if isPageQuery();
    }

    match /public_stores/{storeId} {
      allow get;
      allow list: if isPageQuery();
    }

    match /listings/{itemId} {
      allow get;
      allow list: if isPageQuery();
    }

    // Sellers

    match /sellers/{uid} {
      allow get: if isSeller() && isUser(uid);
    }

    match /seller_clocks/{uid} {
      allow get: if isSeller() && isUser(uid);
      allow create, update: if isSeller() && isUser(uid) && exists(getSellerPath())
        && hasExactly(getNewData(), ['synced_at']) && hasServerTime();
    }

    match /store_owners/{uid} {
      allow get: if isSeller() && isUser(uid);
      allow create: if isUser(uid)
        && hasExactly(getNewData(), ['store_id'])
        && isCreatingStore(getNewData().store_id);
    }

    match /store_slugs/{slug} {
      // An ownerless slug tells a phone that has lost its sign-in that its store was deleted.
      allow get: if isSeller() || resource.data.owner_id == null;
      allow create: if hasExactly(getNewData(), ['store_id', 'owner_id'])
        && isUser(getNewData().owner_id)
        && isCreatingStore(getNewData().store_id)
        && getAfter(getStorePath(getNewData().store_id)).data.slug == slug;
    }

    match /stores/{storeId} {
      function getEditableStoreFields() {
        return [
          'name', 'business_type', 'city_id', 'city_name', 'country_code', 'time_zone', 'district',
          'whatsapp', 'logo_url', 'pending_logo', 'description', 'updated_at', 'field_updated_at',
          'synced_at'
        ];
      }

      function isValidStore(data) {
        return isName(data.name)
          && data.business_type in [
            'shop', 'grocery', 'tailor', 'restaurant', 'street_food', 'bakery', 'salon', 'pharmacy',
            'hardware', 'workshop', 'mechanic', 'carpenter', 'gas_station', 'real_estate', 'other'
          ]
          && isId(data.city_id)
          && isName(data.city_name)
          && isText(data.country_code, 2, 2)
          && isText(data.time_zone, 1, 64)
          && isNullOrText(data.district, 80)
          && isPhone(data.whatsapp)
          && isNullOrText(data.logo_url, 500)
          && isNullOrText(data.get('pending_logo', null), 500)
          && isNullOrText(data.description, 1000)
          && hasEditTimes(data);
      }

      function hasClaims(slug) {
        return getAfter(getOwnerClaimPath()).data.store_id == storeId
          && !exists(getOwnerClaimPath())
          && slug.matches('[a-z0-9][a-z0-9-]{0,79}')
          && getAfter(/databases/$(database)/documents/store_slugs/$(slug)).data
            == { 'store_id': storeId, 'owner_id': request.auth.uid };
      }

      allow get: if canGetOwnedDocument();
      allow create: if isActiveSeller() && hasServerTime()
        && getNewData().keys().hasOnly(getEditableStoreFields().concat([
          'id', 'owner_id', 'slug', 'currency', 'terms_accepted_at', 'created_at'
        ]))
        && isUnusedId(storeId) && getNewData().id == storeId
        && isUser(getNewData().owner_id)
        && isText(getNewData().currency, 3, 3)
        && isTime(getNewData().terms_accepted_at)
        && isTime(getNewData().created_at)
        && isValidStore(getNewData())
        && hasClaims(getNewData().slug);
      allow update: if canWriteToStore(storeId)
        && getChangedFields().hasOnly(getEditableStoreFields())
        && isValidStore(getNewData());

      // The cashier's backup

      function isCustomer(data) {
        return isId(data.id) && isName(data.name) && (data.phone == null || isPhone(data.phone));
      }

      function isCustomerSummary(data) {
        return hasExactly(data, ['id', 'name', 'phone']) && isCustomer(data);
      }

      function isNewCashierRecord(data, id, ownFields) {
        return hasExactly(data, ownFields.concat([
            'id', 'created_at', 'business_day', 'cancelled_at', 'customer', 'synced_at'
          ]))
          && data.id == id
          && isTime(data.created_at)
          && data.business_day.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
          && data.cancelled_at == null;
      }

      function isCancellation() {
        return getChangedFields().hasOnly(['cancelled_at', 'synced_at'])
          && resource.data.cancelled_at == null
          && isTime(getNewData().cancelled_at);
      }

      match /sales/{saleId} {
        function hasValidStockRemoved(data) {
          return data.stock_removed is map && data.stock_removed.size() <= data.lines.size();
        }

        // Rules cannot loop, so the lines are counted and not inspected.
        function isValidSale(data) {
          return data.lines is list
            && (data.kind == 'sale' && isInteger(data.lines.size(), 1, 100)
              || data.kind == 'opening_balance' && data.lines.size() == 0 && data.paid_minor == 0)
            && isAmount(data.total_minor)
            && isInteger(data.paid_minor, 0, data.total_minor)
            && (data.customer == null
              ? data.paid_minor == data.total_minor
              : isCustomerSummary(data.customer))
            && hasValidStockRemoved(data)
            && isTime(data.stock_removed_at);
        }

        // A count that arrives late changes how many units the sales after it removed.
        function isStockCorrection() {
          return getChangedFields().hasOnly(['stock_removed', 'synced_at'])
            && hasValidStockRemoved(getNewData());
        }

        allow read: if ownsStore(storeId);
        allow create: if canWriteToStore(storeId)
          && isNewCashierRecord(getNewData(), saleId, [
            'kind', 'lines', 'total_minor', 'paid_minor', 'stock_removed', 'stock_removed_at'
          ])
          && isValidSale(getNewData());
        allow update: if canWriteToStore(storeId) && (isCancellation() || isStockCorrection());
      }

      match /payments/{paymentId} {
        allow read: if ownsStore(storeId);
        allow create: if canWriteToStore(storeId)
          && isNewCashierRecord(getNewData(), paymentId, ['amount_minor'])
          && isAmount(getNewData().amount_minor)
          && isCustomerSummary(getNewData().customer);
        allow update: if canWriteToStore(storeId) && isCancellation();
      }

      match /customers/{customerId} {
        allow read: if ownsStore(storeId);
        allow create, update: if canWriteToStore(storeId)
          && hasExactly(getNewData(), [
            'id', 'name', 'phone', 'updated_at', 'field_updated_at', 'synced_at'
          ])
          && getNewData().id == customerId
          && isCustomer(getNewData())
          && hasEditTimes(getNewData());
      }

      match /stock_adjustments/{adjustmentId} {
        function isValidAdjustment(data) {
          return hasExactly(data, ['id', 'item_id', 'kind', 'quantity', 'created_at', 'synced_at'])
            && data.id == adjustmentId
            && isId(data.item_id)
            && data.kind in ['restock', 'recount']
            && (isStock(data.quantity) || data.kind == 'recount' && data.quantity == null)
            && isTime(data.created_at);
        }

        allow read: if ownsStore(storeId);
        allow create: if canWriteToStore(storeId) && isValidAdjustment(getNewData());
      }
    }

    match /items/{itemId} {
      function getEditableItemFields() {
        return [
          'name', 'price_minor', 'category', 'description', 'photo_urls', 'pending_photos', 'stock',
          'low_stock_threshold', 'barcode', 'status', 'updated_at', 'field_updated_at',
          'deleted_at', 'review_requested_at', 'synced_at'
        ];
      }

      function isValidItem(data) {
        return isText(data.name, 2, 80)
          && isAmount(data.price_minor)
          && data.category in [
            null, 'phones', 'fashion', 'food', 'shoes', 'beauty', 'computers', 'appliances',
            'furniture', 'spare_parts', 'building_materials', 'real_estate', 'services', 'other'
          ]
          && isNullOrText(data.description, 1000)
          && isPhotoList(data.photo_urls)
          && (data.get('pending_photos', null) == null || isPhotoList(data.pending_photos))
          && isStock(data.low_stock_threshold)
          && isNullOrText(data.barcode, 64)
          && isNullOrTime(data.deleted_at)
          && isNullOrTime(data.review_requested_at)
          && hasEditTimes(data)
          && (data.stock == null || isStock(data.stock))
          && (data.status in ['draft', 'pending_upload']
            || data.status in ['active', 'sold_out'] && data.photo_urls.size() > 0);
      }

      allow get: if canGetOwnedDocument();
      allow list: if isSeller() && isUser(resource.data.owner_id);
      allow create: if canWriteToStore(getNewData().store_id)
        && getNewData().keys().hasOnly(getEditableItemFields().concat([
          'id', 'store_id', 'owner_id', 'currency', 'created_at'
        ]))
        && isUnusedId(itemId) && getNewData().id == itemId
        && isUser(getNewData().owner_id)
        && getNewData().currency == get(getStorePath(getNewData().store_id)).data.currency
        && isTime(getNewData().created_at)
        && isValidItem(getNewData());
      // A tombstone is final.
      allow update: if canWriteToStore(resource.data.store_id)
        && isUser(resource.data.owner_id)
        && resource.data.deleted_at == null
        && getChangedFields().hasOnly(getEditableItemFields())
        && isValidItem(getNewData());
    }

    match /price_history/{changeId} {
      allow read: if isSeller() && isUser(resource.data.owner_id);
    }

    // Buyers. A device is an anonymous user, and its documents' ids start with its uid.

    function isOwnDocumentId(documentId) {
      return isUser(documentId.split('_')[0]);
    }

    function isOwnNewDocument(documentId, targetId) {
      return isUser(getNewData().device_id)
        && isId(targetId)
        && documentId == request.auth.uid + '_' + targetId
        && isTime(getNewData().created_at);
    }

    match /devices/{deviceId} {
      allow get, delete: if isUser(deviceId);
      allow create, update: if isUser(deviceId)
        && hasExactly(getNewData(), ['push_token', 'language'])
        && isNullOrText(getNewData().push_token, 200)
        && getNewData().language in ['en', 'fr'];
    }

    match /favourites/{favouriteId} {
      allow get, delete: if isOwnDocumentId(favouriteId);
      allow list: if isUser(resource.data.device_id);
      allow create, update: if isOwnNewDocument(favouriteId, getNewData().target_id)
        && hasExactly(getNewData(), [
          'device_id', 'kind', 'target_id', 'saved_price_minor', 'created_at'
        ])
        && getNewData().kind in ['item', 'store']
        && (getNewData().saved_price_minor == null || isAmount(getNewData().saved_price_minor));
    }

    match /reports/{reportId} {
      allow get: if isOwnDocumentId(reportId);
      allow list: if isUser(resource.data.device_id);
      allow create: if isOwnNewDocument(reportId, getNewData().item_id)
        && hasExactly(getNewData(), ['device_id', 'item_id', 'reason', 'created_at'])
        && getNewData().reason in ['scam', 'wrong_price', 'offensive', 'other'];
    }

    match /notices/{noticeId} {
      allow read: if isUser(resource.data.device_id);
      allow update: if isUser(resource.data.device_id)
        && getChangedFields().hasOnly(['read'])
        && getNewData().read is bool;
    }
  }
}

rules_version = '2';

// Whatever is not allowed here is denied. Cloud Functions bypass these rules,
// and are the only writers of everything except content and device registrations.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function hasCurrentSession() {
      return request.auth != null
        && request.time < timestamp.value(request.auth.token.auth_time * 1000) + duration.value(30, 'd');
    }

    // Reading the staff document makes the removal of a role take effect at once.
    function hasRole(role) {
      return request.auth != null
        && role in request.auth.token.get('roles', [])
        && hasCurrentSession()
        && role in get(/databases/$(database)/documents/staff/$(request.auth.uid)).data.roles;
    }

    // Field values. These repeat domain/content/schemas.js.

    function getField(name) {
      return request.resource.data.get(name, null);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength && value.trim().size() > 0;
    }

    function isOptionalText(value, maxLength) {
      return value == null || (value is string && value.size() <= maxLength);
    }

    function isOptionalMatch(value, maxLength, pattern) {
      return value == null || (value is string && value.size() <= maxLength && value.matches(pattern));
    }

    function isOptionalImageUrl(value) {
      return isOptionalMatch(value, 45, 'image[?]id=[0-9a-f-]{36}');
    }

    function isOptionalWebUrl(value) {
      return isOptionalMatch(value, 2000, 'https?://[^\\s/?#@:\\\\]+[.][^\\s/?#@:\\\\]+(:[0-9]+)?([/?#]\\S*)?');
    }

    function areOptionalCoordinates(lat, lon) {
      return (lat == null && lon == null)
        || (lat is number && lon is number && math.abs(lat) <= 90 && math.abs(lon) <= 180);
    }

    function isOptionalList(value, maxSize) {
      return value == null || (value is list && value.size() <= maxSize);
    }

    // Content

    function canWriteContent() {
      return (resource == null || isUser(resource.data.ownerId)) && hasRole('editor');
    }

    function hasContentShape(fieldNames) {
      let data = request.resource.data;
      return data.keys().hasOnly(fieldNames.concat(
          ['status', 'ownerId', 'updatedAt', 'searchTokens', 'imageIds', 'batchId', 'importKey']))
        && isUser(data.ownerId)
        && data.updatedAt == request.time
        && isOptionalList(getField('searchTokens'), 320)
        && isOptionalList(getField('imageIds'), 40)
        && isOptionalText(getField('batchId'), 36)
        && isOptionalText(getField('importKey'), 64);
    }

    function isDraftOrPublished() {
      return getField('status') in ['draft', 'published'];
    }

    match /news/{id} {
      allow read: if resource.data.status == 'published' || hasRole('editor');
      allow delete: if canWriteContent();
      allow create, update: if canWriteContent()
        && hasContentShape(['title', 'body', 'category', 'publishedAt', 'imageUrl', 'imageAlt'])
        && isDraftOrPublished()
        && isText(getField('title'), 160)
        && isText(getField('body'), 20000)
        && isText(getField('category'), 64)
        && (getField('publishedAt') is timestamp
          || (getField('publishedAt') == null && getField('status') == 'draft'))
        && isOptionalImageUrl(getField('imageUrl'))
        && isOptionalText(getField('imageAlt'), 300);
    }

    match /events/{id} {
      function isCancellation() {
        return getField('status') == 'cancelled'
          && resource != null
          && resource.data.status in ['published', 'cancelled'];
      }

      allow read: if resource.data.status in ['published', 'cancelled'] || hasRole('editor');
      allow delete: if canWriteContent();
      allow create, update: if canWriteContent()
        && hasContentShape(['title', 'description', 'startAt', 'endAt', 'allDay', 'place', 'lat', 'lon',
          'organiser', 'isAssociation', 'category', 'priceText', 'imageUrl', 'imageAlt'])
        && (isDraftOrPublished() || isCancellation())
        && isText(getField('title'), 160)
        && isOptionalText(getField('description'), 20000)
        && getField('startAt') is timestamp
        && getField('endAt') is timestamp
        && getField('endAt') >= getField('startAt')
        && getField('allDay') is bool
        && getField('isAssociation') is bool
        && isText(getField('category'), 64)
        && isOptionalText(getField('place'), 300)
        && isOptionalText(getField('organiser'), 300)
        && isOptionalText(getField('priceText'), 300)
        && areOptionalCoordinates(getField('lat'), getField('lon'))
        && isOptionalImageUrl(getField('imageUrl'))
        && isOptionalText(getField('imageAlt'), 300);
    }

    match /guide/{id} {
      allow read: if resource.data.status == 'published' || hasRole('editor');
      allow delete: if canWriteContent();
      allow create, update: if canWriteContent()
        && hasContentShape(['name', 'category', 'description', 'address', 'phone', 'email', 'website',
          'hours', 'lat', 'lon'])
        && isDraftOrPublished()
        && isText(getField('name'), 160)
        && getField('category') in ['service', 'association', 'place']
        && isOptionalText(getField('description'), 20000)
        && isOptionalText(getField('address'), 300)
        && isOptionalText(getField('hours'), 1000)
        && isOptionalMatch(getField('phone'), 16, '0[1-9]( [0-9]{2}){4}|[+][1-9][0-9]{6,14}|[13][0-9]{1,5}')
        && isOptionalMatch(getField('email'), 254, "[a-z0-9._%+'-]+@[a-z0-9-]+([.][a-z0-9-]+)+")
        && isOptionalWebUrl(getField('website'))
        && areOptionalCoordinates(getField('lat'), getField('lon'));
    }

    match /infoPages/{id} {
      allow read: if resource.data.status == 'published' || hasRole('editor');
      allow delete: if canWriteContent();
      allow create, update: if canWriteContent()
        && hasContentShape(['title', 'body', 'order'])
        && isDraftOrPublished()
        && isText(getField('title'), 160)
        && isText(getField('body'), 20000)
        && getField('order') is int;
    }

    match /team/{id} {
      allow read: if resource.data.status == 'published' || hasRole('editor');
      allow delete: if canWriteContent();
      allow create, update: if canWriteContent()
        && hasContentShape(['displayName', 'role', 'delegation', 'photoUrl', 'imageAlt', 'order'])
        && isDraftOrPublished()
        && isText(getField('displayName'), 160)
        && getField('role') in ['mayor', 'deputy', 'councillor']
        && isOptionalText(getField('delegation'), 300)
        && isOptionalImageUrl(getField('photoUrl'))
        && isOptionalText(getField('imageAlt'), 300)
        && getField('order') is int;
    }

    match /magazine/{id} {
      allow read: if resource.data.status == 'published' || hasRole('editor');
      allow delete: if canWriteContent();
      allow create, update: if canWriteContent()
        && hasContentShape(['number', 'title', 'publishedAt', 'coverUrl', 'imageAlt', 'viewerUrl'])
        && isDraftOrPublished()
        && getField('number') is int && getField('number') >= 1 && getField('number') <= 99999
        && isText(getField('title'), 160)
        && getField('publishedAt') is timestamp
        && getField('coverUrl') != null && isOptionalImageUrl(getField('coverUrl'))
        && isOptionalText(getField('imageAlt'), 300)
        && getField('viewerUrl') != null && isOptionalWebUrl(getField('viewerUrl'));
    }

    // Reports

    match /reports/{id} {
      allow read: if isUser(resource.data.deviceId) || hasRole('handler');
    }

    match /reportEvents/{id} {
      allow read: if hasRole('handler');
    }

    // Alerts

    match /alertTopics/{key} {
      allow read: if true;
    }

    match /notices/emergency {
      allow get: if true;
    }

    match /alerts/{id} {
      allow read: if hasRole('editor');
    }

    match /devices/{uid} {
      allow get: if isUser(uid);
      allow create, update: if isUser(uid)
        && request.resource.data.keys().hasOnly(['topics', 'masterEnabled', 'updatedAt'])
        && getField('topics') is list
        && getField('topics').size() <= 20
        && getField('topics').join('').size() <= 1280
        && getField('masterEnabled') is bool
        && getField('updatedAt') == request.time;

      match /inbox/{id} {
        allow read: if isUser(uid);
      }
    }

    // Staff see their colleagues' addresses, as owners of content and authors of history lines.
    match /staff/{uid} {
      allow get: if isUser(uid) && hasCurrentSession();
      allow read: if hasRole('editor') || hasRole('handler');
    }
  }
}

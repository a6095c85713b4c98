rules_version = '2';

// Closed by default. Whatever is not matched here is read and written by the Cloud Functions
// alone: entitlements, roles, reviewed products, the catalogue and roadmap votes.
service cloud.firestore {
  match /databases/{database}/documents {
    match /accounts/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      allow get: if isOwner();

      match /members/{position} {
        allow read, delete: if isOwner();
        // Rules cannot count documents, so positions 0 to 49 are what limits a household to 50.
        allow create, update: if isOwner()
          && position.matches('[1-4]?[0-9]')
          && isProfile(request.resource.data);
      }
    }

    function isProfile(data) {
      return data.keys().hasOnly([
          'id', 'name', 'isActive', 'faith', 'certifiedOnly', 'diet', 'allergens',
          'glutenCeliac', 'lactose', 'oas', 'strictness', 'avoidList', 'updatedAt'
        ])
        && isText(data.id, 64)
        && isText(data.name, 60)
        && data.isActive is bool
        && isChoiceOf(data.faith, ['halal', 'kosher'])
        && data.certifiedOnly is bool
        && data.diet in ['none', 'vegetarian', 'vegan', 'pescatarian']
        && isChoiceOf(data.allergens, [
          'milk', 'egg', 'fish', 'shellfish', 'tree_nut', 'peanut', 'wheat', 'soy', 'sesame',
          'celery', 'mustard', 'lupin', 'mollusc', 'sulphite'
        ])
        && data.glutenCeliac is bool
        && data.lactose is bool
        && isChoiceOf(data.oas, ['birch', 'ragweed', 'grass'])
        && data.strictness in ['moderate', 'strict']
        && isAvoidList(data.avoidList)
        && data.updatedAt is timestamp
        && data.updatedAt <= request.time + duration.value(5, 'm');
    }

    function isText(value, longest) {
      return value is string && value.trim().size() > 0 && value.size() <= longest;
    }

    function isChoiceOf(value, options) {
      return value is list && value.size() <= options.size() && value.hasOnly(options);
    }

    // Rules cannot loop. Only a list of strings comes back unchanged from joining and splitting.
    function isAvoidList(value) {
      return value == [] || (
        value is list
        && value.size() <= 500
        && value.join('\n').split('\n') == value
        && value.join('\n').matches('.{1,80}(\n.{1,80})*')
      );
    }
  }
}

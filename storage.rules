rules_version = '2';

// Files reach a phone only through the chartFile function, which checks the assignment.
service firebase.storage {
  match /b/{bucket}/o {
    match /{file=**} {
      allow read, write: if false;
    }
  }
}

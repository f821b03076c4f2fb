rules_version = '2';

// Whatever is not allowed here is refused to every client, ops included. Functions do the rest.
service cloud.firestore {
  match /databases/{database}/documents {
    // A token lasts up to an hour after its user is disabled, is demoted or gets a new password.
    // So those users are listed, with the time from which a sign-in is good again.
    function isAdmitted() {
      let listing = /databases/$(database)/documents/formerCrew/$(request.auth.uid);
      return !exists(listing) || request.auth.token.auth_time >= get(listing).data.admittedFrom;
    }

    function isCrew() {
      return request.auth != null && request.auth.token.get('role', null) == 'crew' && isAdmitted();
    }

    function isAssignedTo(flight) {
      return request.auth.uid in flight.data.crewIds;
    }

    function isOwnerOf(entry) {
      return entry.data.ownerId == request.auth.uid;
    }

    // The body is checked when it is read, so an entry from a newer app is still kept.
    function hasHeader(entry, entryId) {
      return entry.id == entryId
        && entryId.size() <= 128
        && entry.kind is string
        && entry.sequence is int
        && (entry.flightId == null || entry.flightId is string);
    }

    match /flights/{flightId} {
      allow read: if isCrew() && isAssignedTo(resource);
    }

    match /plans/{planId} {
      allow get: if isCrew()
        && isAssignedTo(get(/databases/$(database)/documents/flights/$(resource.data.flightId)));
    }

    match /uploads/{entryId} {
      allow read: if isCrew() && isOwnerOf(resource);

      // The flight may not be registered yet. Entries by someone who was never on its crew don't count.
      allow create: if isCrew() && isOwnerOf(request.resource) && hasHeader(request.resource.data, entryId);

      // The retry of a write whose answer was lost
      allow update: if isCrew() && isOwnerOf(resource) && request.resource.data == resource.data;
    }
  }
}

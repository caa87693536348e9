    // Anything that no rule below allows is denied.

    // ---- Shared conditions

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // Repeated lookups of one document in a request count as one.
    function getProfile() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isActive() {
      return request.auth != null && !getProfile().isBlocked;
    }

    function isOwner(userId) {
      return isUser(userId) && isActive();
    }

    function hasRole(role) {
      return isActive() && getProfile().role == role;
    }

    // The profile check makes a demotion effective before the ID token expires.
    function hasStaffRole(role) {
      return hasRole(role) && request.auth.token.get('role', '') == role;
    }

    function isAdmin() {
      return hasStaffRole('admin');
    }

    function isBatchTeacher(batchId) {
      return hasStaffRole('teacher') && batchId in getProfile().batchIds;
    }

    function isBatchStudent(batchId) {
      return hasRole('student') && batchId in getProfile().batchIds;
    }

    function isBatchMember(batchId) {
      return isBatchStudent(batchId) || isBatchTeacher(batchId);
    }

    function isBatchParent(batchId) {
      return hasRole('parent') && batchId in getProfile().wardBatchIds;
    }

    function isParentOf(studentId) {
      return hasRole('parent') && studentId in getProfile().wardIds;
    }

    // For a document with studentId and batchId: that student, a linked parent or a batch teacher.
    function canReadStudentRecord() {
      return isOwner(resource.data.studentId)
        || isParentOf(resource.data.studentId)
        || isBatchTeacher(resource.data.batchId);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function hasExactKeys(keys) {
      return request.resource.data.keys().hasAll(keys) && request.resource.data.keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

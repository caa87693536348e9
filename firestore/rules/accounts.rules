    // ---- Accounts, courses and batches

    match /users/{userId} {
      allow get: if isUser(userId);
      allow read: if isAdmin();
      allow update: if isOwner(userId)
        && changesOnly(['name', 'examTarget', 'language', 'pushEnabled', 'mutedCategories'])
        && isText(request.resource.data.name, 1, 80)
        && request.resource.data.name.trim() != ''
        && request.resource.data.examTarget in ['norcet', 'rrb', 'dsssb', 'cho', 'state', 'other', null]
        && request.resource.data.language in ['en', 'hi']
        && request.resource.data.pushEnabled is bool
        && request.resource.data.mutedCategories.size() <= 6
        && request.resource.data.mutedCategories
          .hasOnly(['classes', 'tests', 'study', 'announcements', 'messages', 'fees']);
    }

    match /contactDetails/{userId} {
      allow read: if isAdmin();
    }

    match /courses/{courseId} {
      allow read: if isAdmin();
      allow get: if isActive() && courseId in getProfile().courseIds;
    }

    match /batches/{batchId} {
      allow read: if isAdmin() || isBatchMember(batchId) || isBatchParent(batchId);
    }

    match /enrolments/{enrolmentId} {
      allow read: if isAdmin() || canReadStudentRecord();
    }

    // ---- Notifications and announcements

    match /notifications/{notificationId} {
      allow read: if isOwner(resource.data.userId);
      allow update: if isOwner(resource.data.userId)
        && changesOnly(['read'])
        && request.resource.data.read is bool;
    }

    match /announcements/{announcementId} {
      // A notification can lead to a deleted announcement, which must read as missing.
      allow get: if isActive() && resource == null;
      allow read: if isAdmin()
        || ((hasRole('student') || hasStaffRole('teacher'))
          && resource.data.batchIds.hasAny(getProfile().batchIds))
        || (hasRole('parent') && resource.data.batchIds.hasAny(getProfile().wardBatchIds));
    }

    // ---- Chat

    function isChatParticipant(data) {
      return (hasRole('parent') && isUser(data.parentId))
        || (hasStaffRole('teacher') && isUser(data.teacherId));
    }

    // Reads both profiles, so unlinking, unenrolling or removing the teacher takes effect at once.
    function teachesWardOfParent(teacherId, parentId) {
      let teacher = get(/databases/$(database)/documents/users/$(teacherId)).data;
      let parent = get(/databases/$(database)/documents/users/$(parentId)).data;
      return teacher.role == 'teacher' && !teacher.isBlocked
        && parent.role == 'parent' && !parent.isBlocked
        && teacher.batchIds.hasAny(parent.wardBatchIds);
    }

    match /chatThreads/{threadId} {
      allow read: if isChatParticipant(resource.data);
    }

    match /messages/{messageId} {
      function isValidMessage(data) {
        return hasExactKeys(['threadId', 'parentId', 'teacherId', 'senderId', 'text', 'sentAt'])
          && messageId.matches('[\\w-]{1,64}')
          && data.parentId.matches('[\\w-]+')
          && data.teacherId.matches('[\\w-]+')
          && data.threadId == data.parentId + '_' + data.teacherId
          && isUser(data.senderId)
          && isText(data.text, 1, 2000)
          && data.text.trim() != ''
          && data.sentAt == request.time;
      }

      allow read: if isChatParticipant(resource.data);
      allow create: if isChatParticipant(request.resource.data)
        && isValidMessage(request.resource.data)
        && teachesWardOfParent(request.resource.data.teacherId, request.resource.data.parentId);
    }

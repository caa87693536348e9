    // ---- Live classes

    match /sessions/{sessionId} {
      allow read: if isBatchMember(resource.data.batchId) || isBatchParent(resource.data.batchId);
    }

    // A heartbeat or a leave extends the interval that joinSession opened. The 90 seconds are
    // MAX_HEARTBEAT_GAP_MS.
    match /attendance/{attendanceId} {
      allow read: if canReadStudentRecord();
      allow update: if isUser(resource.data.studentId)
        && isBatchStudent(resource.data.batchId)
        && resource.data.isPresent
        && request.time <= resource.data.lastSeenAt + duration.value(90, 's')
        && changesOnly(['lastSeenAt', 'isPresent'])
        && request.resource.data.lastSeenAt == request.time
        && request.resource.data.isPresent is bool;
    }

    match /handRaises/{handRaiseId} {
      function isValidRaise() {
        let hand = request.resource.data;
        let session = get(/databases/$(database)/documents/sessions/$(hand.sessionId)).data;
        return isUser(hand.studentId)
          && isBatchStudent(hand.batchId)
          && hasExactKeys(['sessionId', 'batchId', 'studentId', 'studentName', 'raisedAt', 'state'])
          && handRaiseId == hand.sessionId + '_' + hand.studentId
          && hand.studentName == getProfile().name
          && hand.raisedAt == request.time
          && hand.state == 'raised'
          && session.batchId == hand.batchId
          && session.status == 'live'
          && get(/databases/$(database)/documents/attendance/$(handRaiseId)).data.isPresent;
      }

      allow read: if isOwner(resource.data.studentId) || isBatchTeacher(resource.data.batchId);
      allow create: if isValidRaise();
      allow update: if resource.data.state != 'raised' && isValidRaise();
      allow update: if isOwner(resource.data.studentId)
        && changesOnly(['state'])
        && request.resource.data.state == 'lowered';
    }

    match /users/{userId}/playbackPositions/{positionKey} {
      function isValidPosition() {
        let position = request.resource.data;
        return hasExactKeys(['positionSeconds', 'durationSeconds', 'updatedAt'])
          && position.positionSeconds is number
          && position.durationSeconds is number
          && position.positionSeconds >= 0
          && position.positionSeconds <= position.durationSeconds
          && position.updatedAt is int
          && position.updatedAt <= (request.time + duration.value(5, 'm')).toMillis();
      }

      allow read: if isOwner(userId);
      allow create: if isOwner(userId) && isValidPosition();
      allow update: if isOwner(userId)
        && isValidPosition()
        && request.resource.data.updatedAt >= resource.data.updatedAt;
    }

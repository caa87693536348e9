    // ---- Leaderboards and ranks

    match /testRankings/{testId} {
      allow get: if isBatchMember(resource.data.batchId) || isBatchParent(resource.data.batchId);
      // The app listens to a test's leaderboard before the server has built it.
      allow get: if resource == null && isActive();
    }

    match /leaderboards/{batchId} {
      allow get: if isBatchMember(batchId) || isBatchParent(batchId);
    }

    match /batchSummaries/{batchId} {
      allow get: if isBatchTeacher(batchId);
    }

    match /studentRanks/{rankId} {
      allow read: if canReadStudentRecord();
    }

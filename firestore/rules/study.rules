    // ---- Study material, assignments and doubts

    function isCourseMember(courseId) {
      return (hasRole('student') || hasStaffRole('teacher')) && courseId in getProfile().courseIds;
    }

    // For a document with studentId and batchId. Unlike canReadStudentRecord, it excludes parents.
    function isStudentOrBatchTeacher(data) {
      return isOwner(data.studentId) || isBatchTeacher(data.batchId);
    }

    function isOwnStudentDocument(data) {
      return isUser(data.studentId)
        && isBatchStudent(data.batchId)
        && data.studentName == getProfile().name;
    }

    function isOptionalMediaUrl(value) {
      return value == null || isText(value, 1, 2000);
    }

    // join() converts any element to text, so the length limit covers every type.
    function isBoundedList(values, minCount, maxCount, maxTotalLength) {
      return values is list
        && values.size() >= minCount
        && values.size() <= maxCount
        && values.join('').size() <= maxTotalLength;
    }

    match /materials/{materialId} {
      allow read: if isCourseMember(resource.data.courseId);
      allow get: if resource == null && isActive();
    }

    match /materialNotes/{materialId} {
      allow get: if isCourseMember(resource.data.courseId);
    }

    match /assignments/{assignmentId} {
      allow read: if isBatchMember(resource.data.batchId);
      allow get: if resource == null && isActive();
    }

    match /submissions/{submissionId} {
      function isValidSubmission(data) {
        return hasExactKeys(['assignmentId', 'batchId', 'studentId', 'studentName', 'pageUrls',
            'revisionId', 'submittedAt', 'status'])
          && isOwnStudentDocument(data)
          && submissionId == data.assignmentId + '_' + data.studentId
          && data.batchId
            == get(/databases/$(database)/documents/assignments/$(data.assignmentId)).data.batchId
          && isBoundedList(data.pageUrls, 1, 10, 20000)
          && data.revisionId.matches('[A-Za-z0-9_-]{1,40}')
          && data.submittedAt == request.time
          && data.status == 'submitted';
      }

      allow read: if isStudentOrBatchTeacher(resource.data);
      allow get: if resource == null
        && hasRole('student')
        && submissionId.matches('.+_' + request.auth.uid);
      allow create: if isValidSubmission(request.resource.data);
      // A replay of the stored revision would move submittedAt, possibly past dueAt.
      allow update: if isValidSubmission(request.resource.data)
        && isUser(resource.data.studentId)
        && resource.data.status == 'submitted'
        && request.resource.data.revisionId != resource.data.revisionId;
    }

    match /doubts/{doubtId} {
      function isValidQuestion(question) {
        return question.keys().hasOnly(['testTitle', 'text', 'options', 'imageUrl'])
          && isText(question.testTitle, 0, 120)
          && isText(question.text, 0, 2000)
          && isBoundedList(question.options, 2, 6, 3000)
          && isOptionalMediaUrl(question.imageUrl);
      }

      function isValidDoubt(data) {
        return hasExactKeys(['batchId', 'studentId', 'studentName', 'subject', 'text', 'imageUrl',
            'question', 'status', 'createdAt', 'updatedAt'])
          && isOwnStudentDocument(data)
          && data.subject in ['Fundamentals', 'Medical-surgical', 'Midwifery', 'Paediatrics',
            'Pharmacology', 'Community health', 'Mental health', 'Anatomy', 'Aptitude', 'Other']
          && isText(data.text, 0, 2000)
          && isOptionalMediaUrl(data.imageUrl)
          && (data.question == null ? data.imageUrl != null : isValidQuestion(data.question))
          && data.status == 'open'
          && data.createdAt == request.time
          && data.updatedAt == request.time;
      }

      allow read: if isStudentOrBatchTeacher(resource.data);
      allow get: if resource == null && isActive();
      allow create: if isValidDoubt(request.resource.data);
      allow update: if isOwner(resource.data.studentId)
        && changesOnly(['status', 'updatedAt'])
        && request.resource.data.status == 'closed'
        && request.resource.data.updatedAt == request.time;
    }

    match /doubtReplies/{replyId} {
      function isValidReply(data) {
        let doubt = get(/databases/$(database)/documents/doubts/$(data.doubtId)).data;
        return hasExactKeys(['doubtId', 'batchId', 'studentId', 'authorId', 'authorName', 'text',
            'imageUrl', 'createdAt'])
          && isStudentOrBatchTeacher(doubt)
          && data.batchId == doubt.batchId
          && data.studentId == doubt.studentId
          && isUser(data.authorId)
          && data.authorName == getProfile().name
          && isText(data.text, data.imageUrl == null ? 1 : 0, 2000)
          && isOptionalMediaUrl(data.imageUrl)
          && data.createdAt == request.time;
      }

      allow read: if isStudentOrBatchTeacher(resource.data);
      allow create: if isValidReply(request.resource.data);
    }

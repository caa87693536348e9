    // ---- Test drafts

    // Rules cannot iterate over a list. publishTest validates each question.
    function isDraftContent(content) {
      return content.keys().hasOnly(['title', 'batchId', 'opensAt', 'closesAt', 'durationMin',
          'negativeMark', 'reviewPolicy', 'sections', 'questions'])
        && isText(content.title, 0, 120)
        && (content.batchId == null || isText(content.batchId, 1, 200))
        && (content.opensAt == null || content.opensAt is int)
        && content.closesAt is int
        && (content.durationMin == null || content.durationMin is number)
        && (content.negativeMark == null || content.negativeMark is number)
        && content.reviewPolicy in ['after_close', 'after_submit']
        && content.sections is list && content.sections.size() <= 10
        && content.questions is list && content.questions.size() <= 300;
    }

    function isDraftAuthor(draft) {
      return hasStaffRole('teacher') && isUser(draft.authorId);
    }

    function isValidDraftWrite() {
      return isDraftAuthor(request.resource.data)
        && hasExactKeys(['authorId', 'content', 'revision', 'editId', 'updatedAt'])
        && request.resource.data.revision is int
        && isText(request.resource.data.editId, 1, 40)
        && request.resource.data.updatedAt is int
        && isDraftContent(request.resource.data.content);
    }

    match /testDrafts/{draftId} {
      allow read, delete: if isDraftAuthor(resource.data);
      // The draft can be absent: never saved, published or deleted.
      allow get, delete: if resource == null && hasStaffRole('teacher');

      // A late autosave must not bring back a draft that was published.
      allow create: if isValidDraftWrite()
        && !exists(/databases/$(database)/documents/tests/$(draftId));
      // A device that has missed another device's save must not overwrite it.
      allow update: if isValidDraftWrite()
        && isDraftAuthor(resource.data)
        && (request.resource.data.revision == resource.data.revision + 1
          || request.resource.data.editId == resource.data.editId);
    }

    // ---- Parent links

    // parentId is null until the code is redeemed, so only an admin reads an unused code.
    match /parentLinks/{code} {
      allow read: if isAdmin() || (hasRole('parent') && isUser(resource.data.parentId));
    }

    // ---- Fees

    function canReadFeeRecord() {
      return isAdmin() || isOwner(resource.data.studentId) || isParentOf(resource.data.studentId);
    }

    match /invoices/{invoiceId} {
      allow read: if canReadFeeRecord();
    }

    match /paymentOrders/{orderId} {
      allow read: if canReadFeeRecord();
    }

    match /refunds/{paymentId} {
      allow read: if canReadFeeRecord();
    }

rules_version = '2';

// A client writes only documents that its user owns. Whatever is not allowed here is the server's alone.
// Shapes and limits mirror the schemas in packages/domain, which other members' devices parse with.
service cloud.firestore {
  match /databases/{database}/documents {

    // Who is asking

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isIn(trip) {
      return request.auth != null && request.auth.uid in trip.memberIds;
    }

    function owns(trip) {
      return isIn(trip) && isUser(trip.ownerId);
    }

    function tripOf(tripId) {
      return get(/databases/$(database)/documents/trips/$(tripId)).data;
    }

    // What is being written

    function changedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function keeps(fields) {
      return !changedFields().hasAny(fields);
    }

    function hasExactly(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    function raisesRev() {
      return request.resource.data.rev is int
        && request.resource.data.rev == (resource == null ? 1 : resource.data.rev + 1);
    }

    // Other devices find a change by `syncedAt`, and take it only if `rev` has risen.
    function isSynced() {
      return raisesRev() && request.resource.data.syncedAt == request.time;
    }

    // Values

    function isSafeInt(value) {
      return value is int && value >= -9007199254740991 && value <= 9007199254740991;
    }

    function idPattern() {
      return '[A-Za-z0-9][A-Za-z0-9-]{0,63}';
    }

    function isId(value) {
      return value is string && value.matches(idPattern());
    }

    // Blank means all that JavaScript's trim() removes, which is more than trim() does here.
    function isText(value, limit) {
      return value is string && value.size() <= limit && !value.matches('[\\s\\x0B\\p{Z}\\x{FEFF}]*');
    }

    function isCurrency(value) {
      return value in [
        'AED', 'AFN', 'ALL', 'AMD', 'AOA', 'ARS', 'AUD', 'AWG', 'AZN', 'BAM', 'BBD', 'BDT', 'BHD', 'BIF',
        'BMD', 'BND', 'BOB', 'BRL', 'BSD', 'BTN', 'BWP', 'BYN', 'BZD', 'CAD', 'CDF', 'CHF', 'CLP', 'CNY',
        'COP', 'CRC', 'CUP', 'CVE', 'CZK', 'DJF', 'DKK', 'DOP', 'DZD', 'EGP', 'ERN', 'ETB', 'EUR', 'FJD',
        'FKP', 'GBP', 'GEL', 'GHS', 'GIP', 'GMD', 'GNF', 'GTQ', 'GYD', 'HKD', 'HNL', 'HTG', 'HUF', 'IDR',
        'ILS', 'INR', 'IQD', 'IRR', 'ISK', 'JMD', 'JOD', 'JPY', 'KES', 'KGS', 'KHR', 'KMF', 'KPW', 'KRW',
        'KWD', 'KYD', 'KZT', 'LAK', 'LBP', 'LKR', 'LRD', 'LSL', 'LYD', 'MAD', 'MDL', 'MGA', 'MKD', 'MMK',
        'MNT', 'MOP', 'MRU', 'MUR', 'MVR', 'MWK', 'MXN', 'MYR', 'MZN', 'NAD', 'NGN', 'NIO', 'NOK', 'NPR',
        'NZD', 'OMR', 'PAB', 'PEN', 'PGK', 'PHP', 'PKR', 'PLN', 'PYG', 'QAR', 'RON', 'RSD', 'RUB', 'RWF',
        'SAR', 'SBD', 'SCR', 'SDG', 'SEK', 'SGD', 'SHP', 'SLE', 'SOS', 'SRD', 'SSP', 'STN', 'SVC', 'SYP',
        'SZL', 'THB', 'TJS', 'TMT', 'TND', 'TOP', 'TRY', 'TTD', 'TWD', 'TZS', 'UAH', 'UGX', 'USD', 'UYU',
        'UZS', 'VED', 'VES', 'VND', 'VUV', 'WST', 'XAF', 'XCD', 'XCG', 'XOF', 'XPF', 'YER', 'ZAR', 'ZMW',
        'ZWG', 'BOV', 'CHE', 'CHW', 'COU', 'MXV', 'USN', 'UYI', 'XAD'
      ];
    }

    // Rules have no loops. Splitting the joined list back proves that it held only strings, none with a comma.
    function allMatch(values, pattern) {
      return values.size() == 0
        || ((values.join(',') + ',').matches('((' + pattern + '),)+') && values.join(',').split(',') == values);
    }

    // Trips and marks each have three groups of fields that are merged by time.
    function hasEditTimes(data, groups) {
      return isSafeInt(data.updatedAt)
        && data.fieldTimes is map
        && data.fieldTimes.keys().hasOnly(groups)
        && isSafeInt(data.fieldTimes.get(groups[0], 0))
        && isSafeInt(data.fieldTimes.get(groups[1], 0))
        && isSafeInt(data.fieldTimes.get(groups[2], 0));
    }

    match /users/{userId} {
      function isProfile(profile) {
        return (keeps(['displayName']) || isText(profile.displayName, 30))
          && (keeps(['homeCurrency']) || isCurrency(profile.homeCurrency))
          && profile.blocked is map
          && allMatch(profile.blocked.keys(), idPattern())
          && profile.blocked.values().hasOnly([true, false])
          && isSafeInt(profile.updatedAt)
          && profile.fieldTimes is map
          && allMatch(profile.fieldTimes.keys(), 'displayName|homeCurrency|blocked:' + idPattern())
          && profile.fieldTimes.values().join(',').matches('[0-9,]*');
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changedFields().hasOnly(['displayName', 'homeCurrency', 'blocked', 'updatedAt', 'fieldTimes', 'rev'])
        && raisesRev()
        && isProfile(request.resource.data);
    }

    match /invites/{code} {
      function isNewInvite(invite) {
        return code.matches('[2-9A-HJKMNP-Z]{8}')
          && hasExactly(invite, ['tripId', 'createdBy', 'createdAt', 'expiresAt', 'revoked'])
          && isId(invite.tripId)
          && isUser(invite.createdBy)
          && invite.createdAt == request.time
          && invite.expiresAt is timestamp
          && invite.revoked == false;
      }

      // A missing code is denied just like another trip's, so reading is no way to guess codes.
      allow read: if owns(tripOf(resource.data.tripId));
      allow create: if isNewInvite(request.resource.data) && owns(tripOf(request.resource.data.tripId));
      allow update: if changedFields().hasOnly(['revoked'])
        && request.resource.data.revoked == true
        && owns(tripOf(resource.data.tripId));
    }

    match /trips/{tripId} {
      function dateOf(day) {
        return timestamp.date(int(day[0:4]), int(day[5:7]), int(day[8:10]));
      }

      // February 30 rolls over into March.
      function isDay(day) {
        return day is string
          && day.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
          && dateOf(day).month() == int(day[5:7]);
      }

      function areRates(rates) {
        return rates is map
          && allMatch(rates.keys(), '[A-Z]{3}')
          && allMatch(rates.values(), '[0-9]{1,30}([.][0-9]{1,30})?')
          && allMatch(rates.values(), '[0.]*[1-9][0-9.]*');
      }

      function isTrip(trip) {
        return isText(trip.name, 40)
          && isDay(trip.startDate)
          && isDay(trip.endDate)
          && trip.startDate <= trip.endDate
          && dateOf(trip.endDate) < dateOf(trip.startDate) + duration.value(90, 'd')
          && (keeps(['currency']) || isCurrency(trip.currency))
          && areRates(trip.formerRates)
          && hasEditTimes(trip, ['name', 'dates', 'money']);
      }

      allow read: if isIn(resource.data);
      allow update: if owns(resource.data)
        && changedFields().hasOnly(
          ['name', 'startDate', 'endDate', 'currency', 'formerRates', 'updatedAt', 'fieldTimes', 'rev'])
        && raisesRev()
        && isTrip(request.resource.data);

      match /{records}/{recordId} {
        allow read: if records in
            ['members', 'messages', 'marks', 'legs', 'stops', 'expenses', 'payments', 'guests', 'checklist']
          && isIn(tripOf(tripId));
      }

      match /members/{userId} {
        allow update: if isUser(userId)
          && changedFields().hasOnly(['lastReadAt', 'rev', 'syncedAt'])
          && isSynced()
          && request.resource.data.lastReadAt is timestamp
          && request.resource.data.lastReadAt >= resource.data.lastReadAt
          && isIn(tripOf(tripId));
      }

      match /messages/{messageId} {
        function isOption(options, index) {
          return index >= options.size() || isText(options[index], 80);
        }

        function isPoll(poll) {
          let options = poll.options;
          return hasExactly(poll, ['options', 'multiple'])
            && poll.multiple is bool
            && options is list && options.size() >= 2 && options.size() <= 10
            && isOption(options, 0) && isOption(options, 1) && isOption(options, 2) && isOption(options, 3)
            && isOption(options, 4) && isOption(options, 5) && isOption(options, 6) && isOption(options, 7)
            && isOption(options, 8) && isOption(options, 9);
        }

        function isRetracted(message) {
          return message.retracted == true && message.text == '' && message.poll == null;
        }

        function hasContent(message) {
          return message.retracted == false
            && isText(message.text, 2000)
            && (message.poll == null || isPoll(message.poll));
        }

        function isNewMessage(message) {
          return isId(messageId)
            && hasExactly(message, ['senderId', 'text', 'sentAt', 'writtenAt', 'sequence', 'replyToId', 'poll',
              'pollClosed', 'retracted', 'rev', 'syncedAt'])
            && message.sentAt == request.time
            && isSafeInt(message.writtenAt)
            && isSafeInt(message.sequence)
            && (message.replyToId == null || isId(message.replyToId))
            && message.pollClosed is bool
            && (isRetracted(message) || hasContent(message));
        }

        // A batch of twenty messages may look up twenty documents, so this rule can afford only the trip.
        allow create: if isUser(request.resource.data.senderId)
          && isSynced()
          && isNewMessage(request.resource.data)
          && isIn(tripOf(tripId));
        allow update: if isUser(resource.data.senderId)
          && changedFields().hasOnly(['text', 'poll', 'retracted', 'pollClosed', 'rev', 'syncedAt'])
          && isSynced()
          && (keeps(['text', 'poll', 'retracted']) || isRetracted(request.resource.data))
          && (keeps(['pollClosed']) || (request.resource.data.pollClosed == true && resource.data.poll != null))
          && isIn(tripOf(tripId));
      }

      match /marks/{markId} {
        function isSetOf(values, allowed) {
          return values is list && values.hasOnly(allowed) && values.toSet().size() == values.size();
        }

        function isVoteOn(message, choices) {
          return message.poll != null
            && !message.pollClosed
            && isSetOf(choices, [0, 1, 2, 3, 4, 5, 6, 7, 8, 9][0:message.poll.options.size()])
            && (message.poll.multiple || choices.size() <= 1);
        }

        function fitsItsMessage(mark) {
          let message = /databases/$(database)/documents/trips/$(tripId)/messages/$(mark.messageId);
          return mark.choices == (resource == null ? [] : resource.data.choices)
            ? resource != null || exists(message)
            : isVoteOn(get(message).data, mark.choices);
        }

        function isMark(mark) {
          return hasExactly(mark, ['messageId', 'userId', 'choices', 'reactions', 'pinned', 'updatedAt',
              'fieldTimes', 'rev', 'syncedAt'])
            && isId(mark.messageId)
            && markId == mark.messageId + '_' + mark.userId
            && isSetOf(mark.reactions, ['👍', '❤️', '😂', '😮', '😢', '🎉'])
            && mark.pinned is bool
            && hasEditTimes(mark, ['choices', 'reactions', 'pinned']);
        }

        allow create, update: if isUser(request.resource.data.userId)
          && isSynced()
          && isMark(request.resource.data)
          && isIn(tripOf(tripId))
          && fitsItsMessage(request.resource.data);
      }
    }
  }
}

openapi: 3.0.3
info:
  title: Octavo API
  version: 1.0.0
  description: |
    `npm run generate` derives the Go server interface and the app's types from this file.

    - Text lengths count Unicode code points after NFC, trimming, and CRLF to LF.
    - 401 unauthorized means an invalid session. A database outage is 503 service_unavailable.
    - Until updateProfile has assigned shortId, every operation but the session ones, getCurrentUser
      and updateSettings returns 403 onboarding_required.
    - A user who is unknown, deleted, suspended or blocked in either direction is absent from every
      list and count, and gives the same 404 profile_unavailable.
    - Deleting a record that the caller does not have returns 204 and changes nothing, so a delete
      can be repeated.

security:
  - bearerAuth: []

paths:
  /auth/google:
    post:
      operationId: signInWithGoogle
      tags: [session]
      summary: Exchange a Google ID token for a session
      description: 'Creates the user on first use. Errors: invalid_id_token, account_suspended.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GoogleSignIn' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [session]
      summary: Extend the session and issue a new token
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /auth/session:
    delete:
      operationId: deleteSession
      tags: [session]
      summary: Revoke the session, its device tokens and its sockets
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /me:
    get:
      operationId: getCurrentUser
      tags: [profile]
      summary: Read the caller's user
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /me/summary:
    get:
      operationId: getSummary
      tags: [profile]
      summary: Read the counts shown on Home, in Settings and on tab badges
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Summary' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /me/profile:
    put:
      operationId: updateProfile
      tags: [profile]
      summary: Replace the profile
      description: The first call assigns shortId and completes onboarding.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /me/photo:
    put:
      operationId: uploadPhoto
      tags: [profile]
      summary: Replace the photo
      description:
        'JPEG or PNG, at most 8 MB and 2,048 pixels a side. A refused file keeps the old photo.
        Errors: photo_invalid, photo_too_large.'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              additionalProperties: false
              required: [photo]
              properties:
                photo: { type: string, format: binary }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deletePhoto
      tags: [profile]
      summary: Remove the photo
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /me/settings:
    patch:
      operationId: updateSettings
      tags: [profile]
      summary: Change the given settings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SettingsUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /p/{shortId}:
    get:
      operationId: getProfile
      tags: [profile]
      summary: Read a public profile and record the view
      description: "The owner's view is not recorded. Errors: invalid_short_id, profile_unavailable."
      parameters:
        - $ref: '#/components/parameters/PathShortID'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /photos/{fileName}:
    get:
      operationId: getPhoto
      tags: [profile]
      summary: Download a photo by its unguessable name
      security: []
      parameters:
        - name: fileName
          in: path
          required: true
          schema: { type: string }
      responses:
        '200':
          description: OK
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /me/export:
    get:
      operationId: exportAccount
      tags: [account]
      summary: Download everything that the caller stored
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountExport' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /me/deletion:
    get:
      operationId: getDeletionPreview
      tags: [account]
      summary: Count what a deletion removes
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionPreview' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: deleteAccount
      tags: [account]
      summary: Delete the account
      description: 'Errors: short_id_mismatch.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeletionConfirmation' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionResult' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /links:
    get:
      operationId: getLinkLibrary
      tags: [links]
      summary: Read all of the caller's groups and links
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkLibrary' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createLink
      tags: [links]
      summary: Add a link at the end of its group
      description:
        'Errors: link_limit_reached, invalid_handle, invalid_url, url_required, url_too_long,
        host_mismatch, link_group_not_found.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LinkCreate' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Link' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /links/batch:
    post:
      operationId: createLinks
      tags: [links]
      summary: Add several links, all or none
      description: 'Errors: as createLink.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LinkBatchCreate' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkLibrary' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateLinks
      tags: [links]
      summary: Move several links or change their visibility
      description: 'IDs that the caller does not own are ignored. Errors: link_group_not_found.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LinkBatchUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkLibrary' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /links/batch-delete:
    post:
      operationId: deleteLinks
      tags: [links]
      summary: Delete several links
      description: IDs that the caller does not own are ignored.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LinkBatchDelete' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /links/order:
    put:
      operationId: reorderLinks
      tags: [links]
      summary: Save the order of groups and links atomically
      description:
        A link or group that the request omits is kept, after the listed ones. Link and group
        IDs that the caller does not own are ignored; a link placed in such a group becomes
        ungrouped.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LinkOrder' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkLibrary' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /links/{id}:
    patch:
      operationId: updateLink
      tags: [links]
      summary: Change the given fields of a link
      description:
        'To change the target, send platform with handle or url. A link that changes group
        moves to its end. Errors: not_found, and the input errors of createLink.'
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LinkUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Link' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteLink
      tags: [links]
      summary: Delete a link
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /links/{id}/taps:
    post:
      operationId: recordLinkTap
      tags: [links]
      summary: Record a tap on a link
      description: "The owner's tap is not counted. Errors: link_unavailable."
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /link-groups:
    post:
      operationId: createLinkGroup
      tags: [links]
      summary: Add a group after the others
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LinkGroupCreate' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkGroup' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /link-groups/{id}:
    patch:
      operationId: renameLinkGroup
      tags: [links]
      summary: Rename a group
      description: 'Errors: link_group_not_found.'
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LinkGroupUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkGroup' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteLinkGroup
      tags: [links]
      summary: Delete a group and keep its links as ungrouped
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /users/search:
    get:
      operationId: searchUsers
      tags: [network]
      summary: Find discoverable users by name prefix
      parameters:
        - $ref: '#/components/parameters/SearchPrefix'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NetworkUserPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /contacts:
    get:
      operationId: listContacts
      tags: [network]
      summary: List the caller's contacts, newest first
      description: q matches any part of the name.
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NetworkUserPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /contacts/{shortId}:
    put:
      operationId: addContact
      tags: [network]
      summary: Add a contact
      description: 'Errors: profile_unavailable, own_profile.'
      parameters:
        - $ref: '#/components/parameters/PathShortID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContactCreate' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: removeContact
      tags: [network]
      summary: Remove a contact
      parameters:
        - $ref: '#/components/parameters/PathShortID'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /network/feed:
    get:
      operationId: listFeed
      tags: [network]
      summary: List contacts' public links, most recently published first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeedPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /network/added-me:
    get:
      operationId: listAddedMe
      tags: [network]
      summary: List the users who added the caller, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NetworkUserPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /network/added-me/seen:
    put:
      operationId: markAddedMeSeen
      tags: [network]
      summary: Reset unseenAddedMeCount
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /network/viewed-me:
    get:
      operationId: listViewedMe
      tags: [network]
      summary: List the viewers of the last 30 days, once each, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NetworkUserPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /bookmarks:
    get:
      operationId: listBookmarks
      tags: [bookmarks]
      summary: List the caller's bookmarks, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookmarkPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createBookmark
      tags: [bookmarks]
      summary: Bookmark another user's public link
      description:
        'A link that is already bookmarked returns its bookmark. Errors: link_unavailable,
        own_profile.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookmarkCreate' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bookmark' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /bookmarks/{id}:
    delete:
      operationId: deleteBookmark
      tags: [bookmarks]
      summary: Remove a bookmark
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /places/search:
    get:
      operationId: searchPlaces
      tags: [places]
      summary: Search the bundled cities and airports, named in the caller's locale
      parameters:
        - $ref: '#/components/parameters/SearchPrefix'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceSearchResults' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /places:
    get:
      operationId: listPlaces
      tags: [places]
      summary: List the caller's places, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlacePage' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createPlace
      tags: [places]
      summary: Save a search result
      description: 'A result that is already saved returns its place. Errors: place_limit_reached, not_found.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlaceCreate' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Place' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /places/{id}:
    patch:
      operationId: renamePlace
      tags: [places]
      summary: Rename a place
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlaceUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Place' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deletePlace
      tags: [places]
      summary: Delete a place
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /proposals:
    get:
      operationId: listProposals
      tags: [proposals]
      summary: List received or sent proposals, newest first
      parameters:
        - name: direction
          in: query
          description: received when omitted.
          schema: { $ref: '#/components/schemas/ProposalDirection' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProposalPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createProposal
      tags: [proposals]
      summary: Send a proposal
      description: 'Errors: profile_unavailable, own_profile, proposal_not_allowed,
        proposal_pending_limit_reached (5 pending from the last 24 hours),
        proposal_daily_limit_reached (20 sent in 24 hours).'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProposalCreate' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Proposal' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /proposals/{id}:
    get:
      operationId: getProposal
      tags: [proposals]
      summary: Read a proposal as its sender or recipient
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Proposal' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateProposal
      tags: [proposals]
      summary: Accept or decline as the recipient, or withdraw as the sender
      description: 'Repeating the current status succeeds. Errors: not_found, forbidden, proposal_not_pending.'
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProposalUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Proposal' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /opportunities:
    get:
      operationId: listOpportunities
      tags: [hiring]
      summary: List other users' open opportunities, newest first
      description: q matches any part of the title or description.
      parameters:
        - $ref: '#/components/parameters/SearchText'
        - name: kind
          in: query
          schema: { $ref: '#/components/schemas/OpportunityKind' }
        - name: category
          in: query
          schema: { $ref: '#/components/schemas/Category' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OpportunityPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createOpportunity
      tags: [hiring]
      summary: Post an opportunity
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OpportunityCreate' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Opportunity' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /opportunities/{id}:
    get:
      operationId: getOpportunity
      tags: [hiring]
      summary: Read an opportunity
      description: 'Errors: opportunity_unavailable.'
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Opportunity' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateOpportunity
      tags: [hiring]
      summary: Edit, close or reopen as the poster
      description: 'Errors: opportunity_unavailable.'
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OpportunityUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Opportunity' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /opportunities/{id}/applications:
    get:
      operationId: listApplications
      tags: [hiring]
      summary: List the applications that are not withdrawn, as the poster
      description: "q matches any part of the applicant's name or message. Errors: opportunity_unavailable."
      parameters:
        - $ref: '#/components/parameters/PathID'
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/ApplicationStatus' }
        - $ref: '#/components/parameters/SearchText'
        - name: sort
          in: query
          description: newest when omitted.
          schema: { $ref: '#/components/schemas/ApplicationSort' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApplicationPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    post:
      operationId: createApplication
      tags: [hiring]
      summary: Apply
      description: 'Errors: opportunity_unavailable, own_opportunity, opportunity_closed, already_applied.'
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApplicationCreate' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnApplication' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /opportunities/{id}/applications/batch-decline:
    post:
      operationId: declineRemainingApplications
      tags: [hiring]
      summary: Decline the submitted applications that a count included
      description: 'Errors: opportunity_unavailable.'
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApplicationBatchDecline' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApplicationBatchDeclineResult' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /applications/{id}:
    get:
      operationId: getApplication
      tags: [hiring]
      summary: Read an application as the poster, without recording a profile view
      description: 'Errors: not_found, application_withdrawn.'
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Application' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    patch:
      operationId: updateApplication
      tags: [hiring]
      summary: Review as the poster, or withdraw as the applicant
      description:
        'The applicant may send only status withdrawn, which is final. A decision is announced
        after 15 seconds, unless it is undone. Errors: not_found, forbidden, application_withdrawn.'
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApplicationUpdate' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /me/opportunities:
    get:
      operationId: listOwnOpportunities
      tags: [hiring]
      summary: List the caller's opportunities, open ones first, then newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OpportunityPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /me/applications:
    get:
      operationId: listOwnApplications
      tags: [hiring]
      summary: List the caller's applications, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnApplicationPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /insights:
    get:
      operationId: getInsights
      tags: [insights]
      summary: Compare the last days, in the caller's time zone, with the period before
      description: 'Errors: pro_required, for 30 or 90 days on the free plan.'
      parameters:
        - name: days
          in: query
          description: 7 when omitted.
          schema: { $ref: '#/components/schemas/InsightDayCount' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Insights' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /subscription/receipts:
    post:
      operationId: submitReceipt
      tags: [subscription]
      summary: Verify a store receipt and bind its transaction to the caller
      description: 'Errors: invalid_receipt, billing_unavailable.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReceiptSubmission' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /blocks:
    get:
      operationId: listBlocks
      tags: [moderation]
      summary: List the caller's blocks, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockPage' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /blocks/{shortId}:
    put:
      operationId: blockUser
      tags: [moderation]
      summary: Block a user and remove the contacts both ways
      description: Succeeds for any well-formed ID. Blocking one's own ID has no effect.
      parameters:
        - $ref: '#/components/parameters/PathShortID'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: unblockUser
      tags: [moderation]
      summary: Remove a block
      parameters:
        - $ref: '#/components/parameters/PathShortID'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /reports:
    post:
      operationId: createReport
      tags: [moderation]
      summary: Report a user to the moderators
      description: Succeeds for any well-formed ID.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportCreate' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /me/device-token:
    put:
      operationId: registerDeviceToken
      tags: [notifications]
      summary: Bind a push token to this session
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceTokenUpdate' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteDeviceToken
      tags: [notifications]
      summary: Remove this session's push token
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /events:
    get:
      operationId: openEventSocket
      tags: [notifications]
      summary: Open a WebSocket on which each text message is one Event
      responses:
        '101':
          description: Switching protocols
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /healthz:
    get:
      operationId: checkLiveness
      tags: [health]
      summary: Report that the process runs
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /readyz:
    get:
      operationId: checkReadiness
      tags: [health]
      summary: Report that the database is reachable
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/ErrorResponse' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    PathID:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    PathShortID:
      name: shortId
      in: path
      required: true
      description: Letter case, spaces and hyphens are ignored.
      schema: { type: string }
    Cursor:
      name: cursor
      in: query
      description: nextCursor of the previous page.
      schema: { type: string, maxLength: 1024 }
      x-oapi-codegen-extra-tags: { validate: 'omitnil,max=1024' }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 20 }
      x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=100' }
    SearchText:
      name: q
      in: query
      description: Letter case and Latin accents are ignored.
      schema: { type: string, maxLength: 100 }
      x-oapi-codegen-extra-tags: { validate: 'omitnil,max=100' }
    SearchPrefix:
      name: q
      in: query
      required: true
      description: Letter case and Latin accents are ignored.
      schema: { type: string, minLength: 2, maxLength: 100 }
      x-oapi-codegen-extra-tags: { validate: 'min=2,max=100' }

  responses:
    ErrorResponse:
      description: A refusal or failure, identified by code.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          description: For developers. The app translates code.
          type: string
        fieldErrors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }

    FieldError:
      type: object
      additionalProperties: false
      required: [field, rule]
      properties:
        field: { type: string }
        rule:
          description: The rule that failed, such as max=50.
          type: string

    ErrorCode:
      type: string
      enum:
        - invalid_request
        - unauthorized
        - forbidden
        - not_found
        - id_conflict
        - payload_too_large
        - rate_limited
        - internal_error
        - service_unavailable
        - invalid_id_token
        - account_suspended
        - onboarding_required
        - invalid_short_id
        - short_id_mismatch
        - profile_unavailable
        - own_profile
        - photo_invalid
        - photo_too_large
        - invalid_handle
        - invalid_url
        - url_required
        - url_too_long
        - host_mismatch
        - link_unavailable
        - link_group_not_found
        - link_limit_reached
        - place_limit_reached
        - pro_required
        - proposal_not_allowed
        - proposal_pending_limit_reached
        - proposal_daily_limit_reached
        - proposal_not_pending
        - opportunity_unavailable
        - opportunity_closed
        - own_opportunity
        - already_applied
        - application_withdrawn
        - invalid_receipt
        - billing_unavailable

    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string }

    ClientID:
      description:
        "Makes a create repeatable: the caller's record with this ID is returned as stored,
        before any limit check. Another user's ID is id_conflict."
      type: string
      format: uuid

    Category:
      type: string
      enum:
        - filmmaker
        - video_editor
        - photographer
        - musician
        - audio
        - designer
        - artist
        - writer
        - podcaster
        - streamer
        - lifestyle
        - educator
        - developer
        - brand
        - other
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }

    Locale:
      type: string
      enum: [en, ar, de, es, fr, hi, pt]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }

    Theme:
      type: string
      enum: [system, indigo, light]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }

    ProposalPolicy:
      type: string
      enum: [everyone, contacts, nobody]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }

    Plan:
      type: string
      enum: [free, pro]

    GoogleSignIn:
      type: object
      additionalProperties: false
      required: [idToken]
      properties:
        idToken:
          type: string
          minLength: 1
          maxLength: 4096
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=4096' }
        locale: { $ref: '#/components/schemas/Locale' }
        timeZone:
          description: An IANA name. With locale, it applies only to a new user.
          type: string
          maxLength: 64
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=64' }

    Session:
      type: object
      additionalProperties: false
      required: [token, expiresAt, user]
      properties:
        token: { type: string }
        expiresAt: { type: string, format: date-time }
        user: { $ref: '#/components/schemas/User' }

    User:
      description: Returned only to that user.
      type: object
      additionalProperties: false
      required:
        - id
        - shortId
        - email
        - displayName
        - bio
        - category
        - photoUrl
        - discoverable
        - proposalPolicy
        - theme
        - locale
        - timeZone
        - plan
        - proUntil
        - freePlanLimits
        - notificationPrefs
        - createdAt
      properties:
        id: { type: string, format: uuid }
        shortId:
          description: Null until onboarding is complete.
          type: string
          nullable: true
        email: { type: string, nullable: true }
        displayName: { type: string }
        bio: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        photoUrl:
          description: A path relative to the API address.
          type: string
          nullable: true
        discoverable: { type: boolean }
        proposalPolicy: { $ref: '#/components/schemas/ProposalPolicy' }
        theme: { $ref: '#/components/schemas/Theme' }
        locale: { $ref: '#/components/schemas/Locale' }
        timeZone: { type: string }
        plan: { $ref: '#/components/schemas/Plan' }
        proUntil: { type: string, format: date-time, nullable: true }
        freePlanLimits: { $ref: '#/components/schemas/FreePlanLimits' }
        notificationPrefs: { $ref: '#/components/schemas/NotificationPrefs' }
        createdAt: { type: string, format: date-time }

    FreePlanLimits:
      type: object
      additionalProperties: false
      required: [linkCount, placeCount]
      properties:
        linkCount: { type: integer }
        placeCount: { type: integer }

    NotificationPrefs:
      type: object
      additionalProperties: false
      required: [connections, proposals, applications, weekly]
      properties:
        connections: { type: boolean }
        proposals: { type: boolean }
        applications: { type: boolean }
        weekly: { type: boolean }

    NotificationPrefsUpdate:
      type: object
      additionalProperties: false
      properties:
        connections: { type: boolean }
        proposals: { type: boolean }
        applications: { type: boolean }
        weekly: { type: boolean }

    Summary:
      type: object
      additionalProperties: false
      required:
        - placeCount
        - bookmarkCount
        - blockCount
        - unseenAddedMeCount
        - pendingProposalCount
        - newApplicationCount
      properties:
        placeCount: { type: integer }
        bookmarkCount: { type: integer }
        blockCount: { type: integer }
        unseenAddedMeCount:
          description: Users who added the caller since markAddedMeSeen, counted up to 100.
          type: integer
        pendingProposalCount:
          description: Received proposals that are pending, counted up to 100.
          type: integer
        newApplicationCount:
          description: Submitted applications to the caller's open opportunities, counted up to 100.
          type: integer

    ProfileUpdate:
      type: object
      additionalProperties: false
      required: [displayName, category]
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 50
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=50' }
        category: { $ref: '#/components/schemas/Category' }
        bio:
          type: string
          maxLength: 160
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=160' }

    SettingsUpdate:
      type: object
      additionalProperties: false
      properties:
        discoverable: { type: boolean }
        proposalPolicy: { $ref: '#/components/schemas/ProposalPolicy' }
        theme: { $ref: '#/components/schemas/Theme' }
        locale: { $ref: '#/components/schemas/Locale' }
        timeZone:
          description: An IANA name.
          type: string
          minLength: 1
          maxLength: 64
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=64' }
        notificationPrefs: { $ref: '#/components/schemas/NotificationPrefsUpdate' }

    UserSummary:
      type: object
      additionalProperties: false
      required: [shortId, displayName, category, photoUrl]
      properties:
        shortId: { type: string }
        displayName: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        photoUrl:
          description: A path relative to the API address.
          type: string
          nullable: true

    Profile:
      type: object
      additionalProperties: false
      required:
        - shortId
        - displayName
        - category
        - photoUrl
        - bio
        - links
        - isOwn
        - isContact
        - canSendProposal
      properties:
        shortId: { type: string }
        displayName: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        photoUrl:
          description: A path relative to the API address.
          type: string
          nullable: true
        bio: { type: string }
        links:
          description: Pinned links, then groups by position, then ungrouped links.
          type: array
          items: { $ref: '#/components/schemas/PublicLink' }
        isOwn: { type: boolean }
        isContact: { type: boolean }
        canSendProposal: { type: boolean }

    DeletionPreview:
      type: object
      additionalProperties: false
      required:
        - linkCount
        - placeCount
        - contactCount
        - bookmarkCount
        - openOpportunityCount
        - applicantCount
        - applicationCount
        - proposalCount
        - eraseBy
      properties:
        linkCount: { type: integer }
        placeCount: { type: integer }
        contactCount: { type: integer }
        bookmarkCount: { type: integer }
        openOpportunityCount: { type: integer }
        applicantCount:
          description: Applicants to the open opportunities.
          type: integer
        applicationCount: { type: integer }
        proposalCount: { type: integer }
        eraseBy: { type: string, format: date-time }

    DeletionConfirmation:
      type: object
      additionalProperties: false
      required: [shortId]
      properties:
        shortId:
          type: string
          minLength: 1
          maxLength: 64
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=64' }

    DeletionResult:
      type: object
      additionalProperties: false
      required: [eraseBy]
      properties:
        eraseBy: { type: string, format: date-time }

    AccountExport:
      type: object
      additionalProperties: false
      required:
        - exportedAt
        - user
        - photo
        - linkGroups
        - links
        - places
        - contacts
        - bookmarks
        - proposals
        - opportunities
        - applications
        - reviewNotes
        - blocks
        - reports
      properties:
        exportedAt: { type: string, format: date-time }
        user: { $ref: '#/components/schemas/User' }
        photo:
          description: The JPEG file in base64.
          type: string
          format: byte
          nullable: true
        linkGroups:
          type: array
          items: { $ref: '#/components/schemas/LinkGroup' }
        links:
          type: array
          items: { $ref: '#/components/schemas/Link' }
        places:
          type: array
          items: { $ref: '#/components/schemas/Place' }
        contacts:
          type: array
          items: { $ref: '#/components/schemas/NetworkUser' }
        bookmarks:
          type: array
          items: { $ref: '#/components/schemas/Bookmark' }
        proposals:
          type: array
          items: { $ref: '#/components/schemas/Proposal' }
        opportunities:
          type: array
          items: { $ref: '#/components/schemas/Opportunity' }
        applications:
          type: array
          items: { $ref: '#/components/schemas/OwnApplication' }
        reviewNotes:
          type: array
          items: { $ref: '#/components/schemas/ExportedReviewNote' }
        blocks:
          type: array
          items: { $ref: '#/components/schemas/Block' }
        reports:
          type: array
          items: { $ref: '#/components/schemas/ExportedReport' }

    ExportedReviewNote:
      type: object
      additionalProperties: false
      required: [opportunityId, applicationId, reviewNote]
      properties:
        opportunityId: { type: string, format: uuid }
        applicationId: { type: string, format: uuid }
        reviewNote: { type: string }

    ExportedReport:
      type: object
      additionalProperties: false
      required: [reason, note, createdAt]
      properties:
        reason: { $ref: '#/components/schemas/ReportReason' }
        note: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }

    Platform:
      description: An id from platforms.json.
      type: string
      minLength: 1
      maxLength: 30
      x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=30' }

    Link:
      description: Returned only to its owner.
      type: object
      additionalProperties: false
      required:
        - id
        - groupId
        - platform
        - handle
        - url
        - title
        - isPublic
        - pinned
        - position
        - tapCount
        - createdAt
      properties:
        id: { type: string, format: uuid }
        groupId: { type: string, format: uuid, nullable: true }
        platform: { $ref: '#/components/schemas/Platform' }
        handle: { type: string, nullable: true }
        url: { type: string }
        title: { type: string, nullable: true }
        isPublic: { type: boolean }
        pinned: { type: boolean }
        position: { type: integer }
        tapCount: { type: integer }
        createdAt: { type: string, format: date-time }

    PublicLink:
      type: object
      additionalProperties: false
      required: [id, platform, url, title, pinned, groupName, bookmarkId]
      properties:
        id: { type: string, format: uuid }
        platform: { $ref: '#/components/schemas/Platform' }
        url: { type: string }
        title: { type: string, nullable: true }
        pinned: { type: boolean }
        groupName: { type: string, nullable: true }
        bookmarkId:
          description: The caller's bookmark of this link.
          type: string
          format: uuid
          nullable: true

    LinkGroup:
      type: object
      additionalProperties: false
      required: [id, name, position]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        position: { type: integer }

    LinkLibrary:
      description: Groups, and the links within each group, are ordered by position.
      type: object
      additionalProperties: false
      required: [groups, links]
      properties:
        groups:
          type: array
          items: { $ref: '#/components/schemas/LinkGroup' }
        links:
          type: array
          items: { $ref: '#/components/schemas/Link' }

    LinkCreate:
      description: Takes either handle or url.
      type: object
      additionalProperties: false
      required: [platform, isPublic]
      properties:
        id: { $ref: '#/components/schemas/ClientID' }
        platform: { $ref: '#/components/schemas/Platform' }
        handle: { $ref: '#/components/schemas/LinkHandle' }
        url: { $ref: '#/components/schemas/LinkURL' }
        title: { $ref: '#/components/schemas/LinkTitle' }
        groupId: { type: string, format: uuid, nullable: true }
        isPublic: { type: boolean }

    LinkUpdate:
      type: object
      additionalProperties: false
      properties:
        platform: { $ref: '#/components/schemas/Platform' }
        handle: { $ref: '#/components/schemas/LinkHandle' }
        url: { $ref: '#/components/schemas/LinkURL' }
        title: { $ref: '#/components/schemas/LinkTitle' }
        groupId: { $ref: '#/components/schemas/GroupIDUpdate' }
        isPublic: { type: boolean }
        pinned: { type: boolean }

    LinkHandle:
      type: string
      maxLength: 300
      x-oapi-codegen-extra-tags: { validate: 'omitnil,max=300' }

    LinkURL:
      description: More than 2,048 characters is url_too_long.
      type: string

    LinkTitle:
      description: An empty title is stored as null.
      type: string
      maxLength: 60
      x-oapi-codegen-extra-tags: { validate: 'omitnil,max=60' }

    GroupIDUpdate:
      description: Null ungroups the link; omitting the field keeps its group.
      type: string
      format: uuid
      nullable: true
      x-go-type: nullable.Nullable[openapi_types.UUID]
      x-go-type-import: { path: github.com/oapi-codegen/nullable }
      x-go-type-skip-optional-pointer: true
      x-omitempty: true

    LinkBatchCreate:
      type: object
      additionalProperties: false
      required: [links]
      properties:
        links:
          type: array
          items: { $ref: '#/components/schemas/LinkCreate' }
          minItems: 1
          maxItems: 100
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=100,dive' }

    LinkBatchUpdate:
      type: object
      additionalProperties: false
      required: [ids]
      properties:
        ids:
          type: array
          items: { type: string, format: uuid }
          minItems: 1
          maxItems: 5000
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=5000' }
        groupId: { $ref: '#/components/schemas/GroupIDUpdate' }
        isPublic: { type: boolean }

    LinkBatchDelete:
      type: object
      additionalProperties: false
      required: [ids]
      properties:
        ids:
          type: array
          items: { type: string, format: uuid }
          minItems: 1
          maxItems: 5000
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=5000' }

    LinkOrder:
      type: object
      additionalProperties: false
      properties:
        groupIds:
          type: array
          items: { type: string, format: uuid }
          maxItems: 5000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=5000' }
        links:
          type: array
          items: { $ref: '#/components/schemas/LinkOrderEntry' }
          maxItems: 5000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=5000,dive' }

    LinkOrderEntry:
      type: object
      additionalProperties: false
      required: [id, groupId]
      properties:
        id: { type: string, format: uuid }
        groupId: { type: string, format: uuid, nullable: true }

    LinkGroupCreate:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        id: { $ref: '#/components/schemas/ClientID' }
        name:
          type: string
          minLength: 1
          maxLength: 30
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=30' }

    LinkGroupUpdate:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 30
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=30' }

    ContactSource:
      type: string
      enum: [scan, id, search]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }

    ContactCreate:
      type: object
      additionalProperties: false
      required: [source]
      properties:
        source: { $ref: '#/components/schemas/ContactSource' }

    NetworkUser:
      type: object
      additionalProperties: false
      required: [shortId, displayName, category, photoUrl, isContact, occurredAt]
      properties:
        shortId: { type: string }
        displayName: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        photoUrl:
          description: A path relative to the API address.
          type: string
          nullable: true
        isContact:
          description: Whether the caller has added this user.
          type: boolean
        occurredAt:
          description: When the contact was added or the profile last viewed. Null in search results.
          type: string
          format: date-time
          nullable: true

    NetworkUserPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/NetworkUser' }
        nextCursor: { type: string, nullable: true }

    FeedItem:
      type: object
      additionalProperties: false
      required: [owner, link, publishedAt]
      properties:
        owner: { $ref: '#/components/schemas/UserSummary' }
        link: { $ref: '#/components/schemas/PublicLink' }
        publishedAt: { type: string, format: date-time }

    FeedPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/FeedItem' }
        nextCursor: { type: string, nullable: true }

    Bookmark:
      description: link and owner are both null when the link is no longer available, for any reason.
      type: object
      additionalProperties: false
      required: [id, link, owner, createdAt]
      properties:
        id: { type: string, format: uuid }
        link:
          allOf:
            - $ref: '#/components/schemas/PublicLink'
          nullable: true
        owner:
          allOf:
            - $ref: '#/components/schemas/UserSummary'
          nullable: true
        createdAt: { type: string, format: date-time }

    BookmarkPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Bookmark' }
        nextCursor: { type: string, nullable: true }

    BookmarkCreate:
      type: object
      additionalProperties: false
      required: [linkId]
      properties:
        id: { $ref: '#/components/schemas/ClientID' }
        linkId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: { validate: required }

    Place:
      type: object
      additionalProperties: false
      required: [id, kind, providerPlaceId, name, address, lat, lng, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/PlaceKind' }
        providerPlaceId: { type: string }
        name: { type: string }
        address: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        createdAt: { type: string, format: date-time }

    PlaceKind:
      type: string
      enum: [city, airport]

    PlacePage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Place' }
        nextCursor: { type: string, nullable: true }

    PlaceSearchResult:
      type: object
      additionalProperties: false
      required: [kind, providerPlaceId, name, address, lat, lng]
      properties:
        kind: { $ref: '#/components/schemas/PlaceKind' }
        providerPlaceId: { type: string }
        name: { type: string }
        address: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }

    PlaceSearchResults:
      description: The 20 best matches.
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/PlaceSearchResult' }

    PlaceCreate:
      type: object
      additionalProperties: false
      required: [providerPlaceId]
      properties:
        id: { $ref: '#/components/schemas/ClientID' }
        providerPlaceId:
          type: string
          minLength: 1
          maxLength: 64
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=64' }

    PlaceUpdate:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=100' }

    ProposalStatus:
      type: string
      enum: [pending, accepted, declined, withdrawn]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }

    ProposalDirection:
      type: string
      enum: [received, sent]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }

    Proposal:
      type: object
      additionalProperties: false
      required: [id, direction, otherUser, title, body, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        direction: { $ref: '#/components/schemas/ProposalDirection' }
        otherUser: { $ref: '#/components/schemas/UserSummary' }
        title: { type: string }
        body: { type: string }
        status: { $ref: '#/components/schemas/ProposalStatus' }
        createdAt: { type: string, format: date-time }

    ProposalPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Proposal' }
        nextCursor: { type: string, nullable: true }

    ProposalCreate:
      type: object
      additionalProperties: false
      required: [recipientShortId, title, body]
      properties:
        id: { $ref: '#/components/schemas/ClientID' }
        recipientShortId:
          type: string
          minLength: 1
          maxLength: 64
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=64' }
        title:
          type: string
          minLength: 1
          maxLength: 80
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=80' }
        body:
          type: string
          minLength: 1
          maxLength: 1000
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=1000' }

    ProposalUpdate:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/ProposalStatus' }

    OpportunityKind:
      type: string
      enum: [crew, hiring]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }

    OpportunityStatus:
      type: string
      enum: [open, closed]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }

    Opportunity:
      type: object
      additionalProperties: false
      required:
        - id
        - poster
        - kind
        - title
        - description
        - category
        - status
        - createdAt
        - ownApplication
        - applicantSummary
      properties:
        id: { type: string, format: uuid }
        poster: { $ref: '#/components/schemas/UserSummary' }
        kind: { $ref: '#/components/schemas/OpportunityKind' }
        title: { type: string }
        description: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        status: { $ref: '#/components/schemas/OpportunityStatus' }
        createdAt: { type: string, format: date-time }
        ownApplication:
          description: The caller's application, if any.
          allOf:
            - $ref: '#/components/schemas/ApplicationReference'
          nullable: true
        applicantSummary:
          description: Null unless the caller is the poster.
          allOf:
            - $ref: '#/components/schemas/ApplicantSummary'
          nullable: true

    OpportunityPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Opportunity' }
        nextCursor: { type: string, nullable: true }

    OpportunitySummary:
      type: object
      additionalProperties: false
      required: [id, poster, kind, title, category, status]
      properties:
        id: { type: string, format: uuid }
        poster: { $ref: '#/components/schemas/UserSummary' }
        kind: { $ref: '#/components/schemas/OpportunityKind' }
        title: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        status: { $ref: '#/components/schemas/OpportunityStatus' }

    OpportunityCreate:
      type: object
      additionalProperties: false
      required: [kind, title, description, category]
      properties:
        id: { $ref: '#/components/schemas/ClientID' }
        kind: { $ref: '#/components/schemas/OpportunityKind' }
        title:
          type: string
          minLength: 1
          maxLength: 80
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=80' }
        description:
          type: string
          minLength: 1
          maxLength: 2000
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=2000' }
        category: { $ref: '#/components/schemas/Category' }

    OpportunityUpdate:
      type: object
      additionalProperties: false
      properties:
        kind: { $ref: '#/components/schemas/OpportunityKind' }
        title:
          type: string
          minLength: 1
          maxLength: 80
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=80' }
        description:
          type: string
          minLength: 1
          maxLength: 2000
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=2000' }
        category: { $ref: '#/components/schemas/Category' }
        status: { $ref: '#/components/schemas/OpportunityStatus' }

    ApplicantSummary:
      type: object
      additionalProperties: false
      required: [submittedCount, shortlistedCount, declinedCount, countCursor, recentApplicants]
      properties:
        submittedCount: { type: integer }
        shortlistedCount: { type: integer }
        declinedCount: { type: integer }
        countCursor:
          description: Marks the newest application in these counts, for declineRemainingApplications.
          type: string
        recentApplicants:
          description: The newest three.
          type: array
          items: { $ref: '#/components/schemas/UserSummary' }

    ApplicationStatus:
      type: string
      enum: [submitted, shortlisted, declined, withdrawn]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }

    ApplicationSort:
      type: string
      enum: [newest, oldest, name]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }

    ApplicationReference:
      type: object
      additionalProperties: false
      required: [id, status]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ApplicationStatus' }

    Application:
      description: Returned only to the poster.
      type: object
      additionalProperties: false
      required:
        - id
        - opportunityId
        - applicant
        - message
        - status
        - reviewNote
        - viewedAt
        - createdAt
      properties:
        id: { type: string, format: uuid }
        opportunityId: { type: string, format: uuid }
        applicant: { $ref: '#/components/schemas/Profile' }
        message: { type: string }
        status: { $ref: '#/components/schemas/ApplicationStatus' }
        reviewNote: { type: string }
        viewedAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }

    ApplicationPage:
      description: Each applicant's links are cut to the first three; getApplication returns all.
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Application' }
        nextCursor: { type: string, nullable: true }

    OwnApplication:
      description: opportunity is null when it is no longer available, for any reason.
      type: object
      additionalProperties: false
      required: [id, opportunity, message, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        opportunity:
          allOf:
            - $ref: '#/components/schemas/OpportunitySummary'
          nullable: true
        message: { type: string }
        status: { $ref: '#/components/schemas/ApplicationStatus' }
        createdAt: { type: string, format: date-time }

    OwnApplicationPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/OwnApplication' }
        nextCursor: { type: string, nullable: true }

    ApplicationCreate:
      type: object
      additionalProperties: false
      properties:
        id: { $ref: '#/components/schemas/ClientID' }
        message:
          type: string
          maxLength: 500
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=500' }
        addPosterAsContact: { type: boolean }

    ApplicationUpdate:
      type: object
      additionalProperties: false
      properties:
        status: { $ref: '#/components/schemas/ApplicationStatus' }
        reviewNote:
          type: string
          maxLength: 500
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=500' }
        viewed: { description: true sets viewedAt once., type: boolean }

    ApplicationBatchDecline:
      type: object
      additionalProperties: false
      required: [countCursor]
      properties:
        countCursor:
          type: string
          minLength: 1
          maxLength: 1024
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=1024' }

    ApplicationBatchDeclineResult:
      type: object
      additionalProperties: false
      required: [declinedCount]
      properties:
        declinedCount: { type: integer }

    InsightDayCount:
      type: integer
      enum: [7, 30, 90]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }

    Insights:
      type: object
      additionalProperties: false
      required: [views, taps, dailyCounts]
      properties:
        views: { $ref: '#/components/schemas/InsightTotal' }
        taps: { $ref: '#/components/schemas/InsightTotal' }
        dailyCounts:
          description: One entry per day, oldest first, ending today.
          type: array
          items: { $ref: '#/components/schemas/DailyCount' }
        topLinks:
          description: The five most tapped links of the period. Only on the Pro plan.
          type: array
          items: { $ref: '#/components/schemas/TopLink' }

    InsightTotal:
      type: object
      additionalProperties: false
      required: [currentCount, previousCount, changePercent]
      properties:
        currentCount: { type: integer }
        previousCount: { type: integer }
        changePercent:
          description: Null when previousCount is 0.
          type: number
          format: double
          nullable: true

    DailyCount:
      description: The previous counts belong to the day with the same index in the previous period.
      type: object
      additionalProperties: false
      required: [date, viewCount, tapCount, previousViewCount, previousTapCount]
      properties:
        date: { type: string, format: date }
        viewCount: { type: integer }
        tapCount: { type: integer }
        previousViewCount: { type: integer }
        previousTapCount: { type: integer }

    TopLink:
      type: object
      additionalProperties: false
      required: [id, platform, url, title, tapCount]
      properties:
        id: { type: string, format: uuid }
        platform: { $ref: '#/components/schemas/Platform' }
        url: { type: string }
        title: { type: string, nullable: true }
        tapCount: { type: integer }

    ReceiptSubmission:
      type: object
      additionalProperties: false
      required: [receipt]
      properties:
        receipt:
          type: string
          minLength: 1
          maxLength: 32768
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=32768' }

    Block:
      type: object
      additionalProperties: false
      required: [shortId, displayName, createdAt]
      properties:
        shortId: { type: string }
        displayName:
          description: The name that the caller could see when blocking.
          type: string
          nullable: true
        createdAt: { type: string, format: date-time }

    BlockPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Block' }
        nextCursor: { type: string, nullable: true }

    ReportReason:
      type: string
      enum: [spam, impersonation, abuse, other]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }

    ReportCreate:
      type: object
      additionalProperties: false
      required: [targetShortId, reason]
      properties:
        id: { $ref: '#/components/schemas/ClientID' }
        targetShortId:
          type: string
          minLength: 1
          maxLength: 64
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=64' }
        reason: { $ref: '#/components/schemas/ReportReason' }
        note:
          type: string
          maxLength: 500
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=500' }

    DeviceTokenUpdate:
      type: object
      additionalProperties: false
      required: [token]
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 512
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=512' }

    EventType:
      type: string
      enum:
        - contact.added
        - proposal.new
        - proposal.updated
        - application.new
        - application.updated
        - insights.weekly

    Event:
      description: A socket message, and the data of a push notification. It carries IDs only.
        application.updated goes to the applicant after a decision, and to the poster (socket only)
        after a withdrawal. proposal.updated is socket only; insights.weekly is push only.
      type: object
      additionalProperties: false
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/EventType' }
        proposalId: { type: string, format: uuid }
        opportunityId: { type: string, format: uuid }
        applicationId: { type: string, format: uuid }

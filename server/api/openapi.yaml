openapi: 3.0.3
info:
  title: Ensigo API
  version: 1.0.0
  description: >-
    The contract from which the Go server interface and the app's client are generated. Money is in whole
    Ugandan shillings. An optional property is absent, never null. Lists use keyset pagination, and the last
    page has no `nextCursor`. Operations tagged `transport` are written by hand, not generated.
servers:
  - url: /v1
security:
  - sessionToken: []

paths:
  /config:
    get:
      operationId: getClientConfig
      tags: [account]
      description: Settings that the app reads at start-up.
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ClientConfig' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/codes:
    post:
      operationId: createSignInCode
      tags: [account]
      description: >-
        Sends a 6-digit code by SMS. Refused with `resend_too_soon`, `phone_locked` or `code_limit_reached`,
        each with `retryAfterSec`.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInCodeRequest' } } }
      responses:
        '202':
          description: Accepted
          content: { application/json: { schema: { $ref: '#/components/schemas/CodeDelivery' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/sessions:
    post:
      operationId: createSession
      tags: [account]
      description: >-
        Exchanges a code for a session token, and creates the user on a first sign-in. A wrong or expired code
        is a 422; a lockout is a 429.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SessionRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/sessions/current:
    delete:
      operationId: deleteSession
      tags: [account]
      description: Signs out, which also ends the push token and sockets of the session.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /auth/sessions/current/push-token:
    put:
      operationId: setPushToken
      tags: [account]
      description: Attaches an Expo push token to the session, taking it from any other session.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushTokenRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePushToken
      tags: [account]
      description: Detaches the push token, so that important messages go by SMS.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getCurrentUser
      tags: [account]
      description: The signed-in user.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateCurrentUser
      tags: [account]
      description: Changes the properties that are present.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UserUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCurrentUser
      tags: [account]
      description: Deletes the personal data of the user and ends their sessions.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /courses:
    get:
      operationId: listCourses
      tags: [catalog]
      description: >-
        Published courses, newest first, with those in the enterprises of the signed-in user before the rest.
        With `query`, best match first.
      security: [{}, { sessionToken: [] }]
      parameters:
        - { name: category, in: query, schema: { $ref: '#/components/schemas/Category' } }
        - { name: spokenLanguage, in: query, schema: { $ref: '#/components/schemas/SpokenLanguage' } }
        - { name: instructorId, in: query, schema: { type: string, format: uuid } }
        - { name: query, in: query, schema: { type: string, maxLength: 120 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/CourseSummaryPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /courses/{id}:
    get:
      operationId: getCourse
      tags: [catalog]
      description: >-
        The live revision. An unlisted course is found only by its buyers, its author and reviewers.
      security: [{}, { sessionToken: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/CourseDetail' } } }
        default: { $ref: '#/components/responses/Error' }
  /courses/{id}/rating:
    put:
      operationId: setCourseRating
      tags: [catalog]
      description: Sets or changes the rating of a buyer.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RatingRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /library:
    get:
      operationId: listLibraryCourses
      tags: [playback]
      description: The courses that the user owns, latest purchase first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/LibraryCoursePage' } } }
        default: { $ref: '#/components/responses/Error' }
  /lessons/{id}/playback:
    get:
      operationId: getLessonPlayback
      tags: [playback]
      description: >-
        A signed URL for a lesson of the live revision. Anyone may play the preview of a published course;
        other lessons need a buyer, the author or a reviewer.
      security: [{}, { sessionToken: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Playback' } } }
        default: { $ref: '#/components/responses/Error' }
  /lessons/{id}/progress:
    put:
      operationId: saveLessonProgress
      tags: [playback]
      description: Saves the position of a buyer unless a newer one is stored. Completion is permanent.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProgressRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /purchases:
    post:
      operationId: createPurchase
      tags: [purchases]
      description: >-
        Sends a payment prompt. A repeated `idempotencyKey`, or an open purchase of the same course, returns
        that purchase and sends no prompt. Refused with `already_owned`, `price_changed`, `own_course`,
        `course_unavailable` or `prompt_limit_reached`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PurchaseRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Purchase' } } }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listPurchases
      tags: [purchases]
      description: The purchases of the user, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PurchasePage' } } }
        default: { $ref: '#/components/responses/Error' }
  /purchases/{id}:
    get:
      operationId: getPurchase
      tags: [purchases]
      description: One purchase of the user. An expired purchase can still succeed.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Purchase' } } }
        default: { $ref: '#/components/responses/Error' }
  /uploads:
    post:
      operationId: createUpload
      tags: [media]
      description: >-
        Starts a video upload, or returns the upload that has this `id`. For applicants and instructors.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UploadRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Upload' } } }
        default: { $ref: '#/components/responses/Error' }
  /uploads/{id}:
    get:
      operationId: getUpload
      tags: [media]
      description: The state of an upload of the user, with the chunks that it lacks.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Upload' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: cancelUpload
      tags: [media]
      description: Cancels an unfinished upload. Its video becomes `failed` with `upload_cancelled`.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /uploads/{id}/chunks/{index}:
    put:
      operationId: saveUploadChunk
      tags: [media]
      description: Stores one chunk. Every chunk but the last has `chunkSizeBytes` bytes.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: index, in: path, required: true, schema: { type: integer, minimum: 0, maximum: 4095 } }
      requestBody:
        required: true
        content: { application/octet-stream: { schema: { type: string, format: binary } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /uploads/{id}/completion:
    post:
      operationId: completeUpload
      tags: [media]
      description: Checks that every chunk has arrived, and starts transcoding. Idempotent.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Video' } } }
        default: { $ref: '#/components/responses/Error' }
  /videos/{id}/playback:
    get:
      operationId: getVideoPlayback
      tags: [media]
      description: A signed URL for a ready video, for its owner or a reviewer.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Playback' } } }
        default: { $ref: '#/components/responses/Error' }
  /photos/{id}:
    put:
      operationId: savePhoto
      tags: [media]
      description: >-
        Stores a JPEG, PNG or WebP photo of at most 15 MB and 50 megapixels under a client-generated ID.
        Idempotent.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: purpose, in: query, required: true, schema: { $ref: '#/components/schemas/PhotoPurpose' } }
      requestBody:
        required: true
        content: { application/octet-stream: { schema: { type: string, format: binary } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Photo' } } }
        default: { $ref: '#/components/responses/Error' }
  /shorts:
    get:
      operationId: listShorts
      tags: [shorts]
      description: Approved shorts, newest first.
      security: []
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ShortPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /shorts/{id}/playback:
    get:
      operationId: getShortPlayback
      tags: [shorts]
      description: A signed URL for an approved short.
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Playback' } } }
        default: { $ref: '#/components/responses/Error' }
  /shorts/{id}/views:
    post:
      operationId: recordShortView
      tags: [shorts]
      description: Counts a view, once per user and short.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /threads:
    get:
      operationId: listThreads
      tags: [questions]
      description: The threads that the user asked, latest message first.
      parameters:
        - { name: courseId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ThreadPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createThread
      tags: [questions]
      description: >-
        Asks a question, or returns the thread that has this `id`. Refused with `not_entitled`,
        `waiting_limit_reached` or `instructor_unavailable`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ThreadRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}:
    get:
      operationId: getThread
      tags: [questions]
      description: A thread, for its learner, its instructor, and reviewers once it has been overdue.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}/messages:
    get:
      operationId: listMessages
      tags: [questions]
      description: The messages of a thread, newest first.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/MessagePage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createMessage
      tags: [questions]
      description: >-
        Adds a message, or returns the message that has this `id`. The first reply of the instructor answers
        the thread.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MessageRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}/read-position:
    put:
      operationId: setThreadReadPosition
      tags: [questions]
      description: Marks messages as read up to a sequence number.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReadPositionRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /threads/{id}/closure:
    post:
      operationId: closeThread
      tags: [questions]
      description: Closes a thread of the learner. Idempotent.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Thread' } } }
        default: { $ref: '#/components/responses/Error' }
  /thread-counts:
    get:
      operationId: getThreadCounts
      tags: [questions]
      description: The counts behind the tab badges and the inbox.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ThreadCounts' } } }
        default: { $ref: '#/components/responses/Error' }
  /instructor/application:
    get:
      operationId: getApplication
      tags: [instructor]
      description: The application of the user; 404 when there is none.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Application' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: submitApplication
      tags: [instructor]
      description: >-
        Submits a first application, or a rejected one again. Repeating the pending submission returns it.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ApplicationRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Application' } } }
        default: { $ref: '#/components/responses/Error' }
  /instructor/payout-number/codes:
    post:
      operationId: createPayoutNumberCode
      tags: [instructor]
      description: Sends the phone of the account a code that is valid only for changing the payout number.
      responses:
        '202':
          description: Accepted
          content: { application/json: { schema: { $ref: '#/components/schemas/CodeDelivery' } } }
        default: { $ref: '#/components/responses/Error' }
  /instructor/payout-number:
    put:
      operationId: changePayoutNumber
      tags: [instructor]
      description: Changes where later payouts go.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PayoutNumberRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Application' } } }
        default: { $ref: '#/components/responses/Error' }
  /instructor/courses:
    get:
      operationId: listAuthoredCourses
      tags: [instructor]
      description: The courses of the author, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthoredCourseSummaryPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createCourse
      tags: [instructor]
      description: >-
        Creates a draft, or returns the course that has this `id`. A pending applicant may create one course.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CourseRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthoredCourse' } } }
        default: { $ref: '#/components/responses/Error' }
  /instructor/courses/{id}:
    get:
      operationId: getAuthoredCourse
      tags: [instructor]
      description: The open revision of a course, or else its live revision.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthoredCourse' } } }
        default: { $ref: '#/components/responses/Error' }
  /instructor/courses/{id}/draft:
    put:
      operationId: saveCourseDraft
      tags: [instructor]
      description: >-
        Replaces the content of the open revision, opening one if there is none; a rejected revision becomes a
        draft. Refused with `revision_in_review`, or with `stale_draft` when `baseVersion` is old and the
        content differs from what is stored.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CourseDraft' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthoredCourse' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: discardCourseDraft
      tags: [instructor]
      description: Discards the open revision, and deletes a course that was never published.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /instructor/courses/{id}/submission:
    post:
      operationId: submitCourse
      tags: [instructor]
      description: >-
        Freezes the open revision for review. Refused with `course_incomplete` while it has `submitBlockers`.
        Idempotent.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthoredCourse' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: withdrawCourse
      tags: [instructor]
      description: Returns a submitted revision to draft.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthoredCourse' } } }
        default: { $ref: '#/components/responses/Error' }
  /instructor/courses/{id}/unlisting:
    post:
      operationId: unlistCourse
      tags: [instructor]
      description: Removes a course from the catalog at once. Buyers keep it.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthoredCourse' } } }
        default: { $ref: '#/components/responses/Error' }
  /instructor/shorts:
    get:
      operationId: listAuthoredShorts
      tags: [instructor]
      description: The shorts of the author, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthoredShortPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createShort
      tags: [instructor]
      description: >-
        Creates a short, or returns the short that has this `id`. Reviewers see it once its video is ready.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShortRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/AuthoredShort' } } }
        default: { $ref: '#/components/responses/Error' }
  /instructor/shorts/{id}:
    delete:
      operationId: deleteShort
      tags: [instructor]
      description: Deletes a short of the author.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /instructor/threads:
    get:
      operationId: listInboxThreads
      tags: [instructor]
      description: >-
        The inbox. Waiting threads by deadline, then unread follow-ups, then the rest by latest message.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ThreadPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /instructor/earnings:
    get:
      operationId: getEarnings
      tags: [earnings]
      description: Totals, recent weeks and the next payout. All zero for an applicant.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Earnings' } } }
        default: { $ref: '#/components/responses/Error' }
  /instructor/sales:
    get:
      operationId: listCourseSales
      tags: [earnings]
      description: Sales totals per course.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/CourseSalesPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /instructor/payouts:
    get:
      operationId: listPayouts
      tags: [earnings]
      description: Payouts, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PayoutPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /review/counts:
    get:
      operationId: getReviewCounts
      tags: [review]
      description: The length of each queue.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ReviewCounts' } } }
        default: { $ref: '#/components/responses/Error' }
  /review/applications:
    get:
      operationId: listPendingApplications
      tags: [review]
      description: Pending applications, oldest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PendingApplicationPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /review/applications/{id}/decision:
    post:
      operationId: decideApplication
      tags: [review]
      description: Approves or rejects an application. A second or stale decision is a 409 `stale_decision`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DecisionRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /review/courses:
    get:
      operationId: listPendingCourses
      tags: [review]
      description: Submitted revisions, oldest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PendingCoursePage' } } }
        default: { $ref: '#/components/responses/Error' }
  /review/courses/{id}:
    get:
      operationId: getCourseSubmission
      tags: [review]
      description: The submitted revision of a course, beside its live revision.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/CourseSubmission' } } }
        default: { $ref: '#/components/responses/Error' }
  /review/courses/{id}/decision:
    post:
      operationId: decideCourse
      tags: [review]
      description: >-
        Publishes or rejects a revision. Refused with `stale_decision`, or `application_not_approved` for the
        approval of a first course.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DecisionRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /review/courses/{id}/takedown:
    post:
      operationId: takeDownCourse
      tags: [review]
      description: Unlists a course. Buyers keep it.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TakedownRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /review/lessons/{id}/takedown:
    post:
      operationId: takeDownLesson
      tags: [review]
      description: Blocks a lesson of a live revision. Buyers see the reason.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TakedownRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /review/shorts:
    get:
      operationId: listPendingShorts
      tags: [review]
      description: Shorts in review whose video is ready, oldest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PendingShortPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /review/shorts/{id}/decision:
    post:
      operationId: decideShort
      tags: [review]
      description: Approves or rejects a short. A second decision is a 409 `stale_decision`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DecisionRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /review/shorts/{id}/takedown:
    post:
      operationId: takeDownShort
      tags: [review]
      description: Removes an approved short from the feed.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TakedownRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Error' }
  /review/overdue-threads:
    get:
      operationId: listOverdueThreads
      tags: [review]
      description: Waiting threads past their deadline, oldest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/OverdueThreadPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /events:
    get:
      operationId: openEventSocket
      tags: [transport]
      description: >-
        A WebSocket. The first frame from the client is a `SocketAuthentication`; every frame from the server
        is a `RealtimeEvent`. Close code 4401 means that the session has ended.
      security: []
      responses:
        '101': { description: Switching protocols }
        default: { $ref: '#/components/responses/Error' }
  /callbacks/{provider}:
    post:
      operationId: postPaymentCallback
      tags: [transport]
      description: The callback of a Mobile Money provider, in its own format, verified by its adapter.
      security: []
      parameters:
        - { name: provider, in: path, required: true, schema: { type: string } }
      responses:
        '200': { description: OK }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: putPaymentCallback
      tags: [transport]
      description: The same callback, for a provider that sends it with PUT.
      security: []
      parameters:
        - { name: provider, in: path, required: true, schema: { type: string } }
      responses:
        '200': { description: OK }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 400 }
    Limit:
      name: limit
      in: query
      description: The page size, 20 when absent and clamped to 50.
      schema: { type: integer, minimum: 1 }

  responses:
    Error:
      description: A failure
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }

  schemas:
    Error:
      type: object
      description: The body of every failure. The app translates `code`; `message` is for developers.
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        fieldErrors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
        retryAfterSec: { type: integer }
        remainingAttempts:
          type: integer
          description: With `wrong_code`.
    ErrorCode:
      type: string
      enum:
        - internal
        - service_unavailable
        - malformed_request
        - invalid_input
        - invalid_cursor
        - body_too_large
        - unauthenticated
        - forbidden
        - not_found
        - method_not_allowed
        - id_conflict
        - rate_limited
        - wrong_code
        - code_expired
        - phone_locked
        - resend_too_soon
        - code_limit_reached
        - sms_unavailable
        - profile_incomplete
        - not_entitled
        - lesson_blocked
        - course_unavailable
        - already_owned
        - own_course
        - price_changed
        - prompt_limit_reached
        - video_too_large
        - upload_limit_reached
        - upload_incomplete
        - upload_closed
        - chunk_invalid
        - video_not_ready
        - photo_too_large
        - photo_unreadable
        - url_invalid
        - url_expired
        - reviewer_cannot_teach
        - application_required
        - application_not_approved
        - application_not_editable
        - first_course_exists
        - revision_in_review
        - stale_draft
        - course_incomplete
        - invalid_transition
        - stale_decision
        - waiting_limit_reached
        - thread_closed
        - instructor_unavailable
    FieldError:
      type: object
      required: [field, code]
      properties:
        field:
          type: string
          description: The path of the property or parameter, such as `modules.0.title`.
        code: { $ref: '#/components/schemas/FieldErrorCode' }
        limit:
          type: integer
          format: int64
          description: The bound that the value broke.
    FieldErrorCode:
      type: string
      enum:
        - required
        - invalid
        - too_short
        - too_long
        - too_small
        - too_large
        - too_few
        - too_many
        - phone_too_short
        - phone_too_long
        - phone_foreign
    Category:
      type: string
      description: A course category, which is also a farming enterprise.
      enum: [poultry, piggery, horticulture, dairy, other]
    Language:
      type: string
      enum: [en, lg]
    SpokenLanguage:
      type: string
      enum: [en, lg, other]
    Network:
      type: string
      enum: [MTN, AIRTEL]
    Role:
      type: string
      enum: [learner, instructor, reviewer]
    District:
      type: string
      description: The 135 districts and 11 cities of Uganda.
      enum:
        - Abim
        - Adjumani
        - Agago
        - Alebtong
        - Amolatar
        - Amudat
        - Amuria
        - Amuru
        - Apac
        - Arua
        - Arua City
        - Budaka
        - Bududa
        - Bugiri
        - Bugweri
        - Buhweju
        - Buikwe
        - Bukedea
        - Bukomansimbi
        - Bukwo
        - Bulambuli
        - Buliisa
        - Bundibugyo
        - Bunyangabu
        - Bushenyi
        - Busia
        - Butaleja
        - Butambala
        - Butebo
        - Buvuma
        - Buyende
        - Dokolo
        - Fort Portal City
        - Gomba
        - Gulu
        - Gulu City
        - Hoima
        - Hoima City
        - Ibanda
        - Iganga
        - Isingiro
        - Jinja
        - Jinja City
        - Kaabong
        - Kabale
        - Kabarole
        - Kaberamaido
        - Kagadi
        - Kakumiro
        - Kalaki
        - Kalangala
        - Kaliro
        - Kalungu
        - Kampala
        - Kamuli
        - Kamwenge
        - Kanungu
        - Kapchorwa
        - Kapelebyong
        - Karenga
        - Kasese
        - Kassanda
        - Katakwi
        - Kayunga
        - Kazo
        - Kibaale
        - Kiboga
        - Kibuku
        - Kikuube
        - Kiruhura
        - Kiryandongo
        - Kisoro
        - Kitagwenda
        - Kitgum
        - Koboko
        - Kole
        - Kotido
        - Kumi
        - Kwania
        - Kween
        - Kyankwanzi
        - Kyegegwa
        - Kyenjojo
        - Kyotera
        - Lamwo
        - Lira
        - Lira City
        - Luuka
        - Luwero
        - Lwengo
        - Lyantonde
        - Madi-Okollo
        - Manafwa
        - Maracha
        - Masaka
        - Masaka City
        - Masindi
        - Mayuge
        - Mbale
        - Mbale City
        - Mbarara
        - Mbarara City
        - Mitooma
        - Mityana
        - Moroto
        - Moyo
        - Mpigi
        - Mubende
        - Mukono
        - Nabilatuk
        - Nakapiripirit
        - Nakaseke
        - Nakasongola
        - Namayingo
        - Namisindwa
        - Namutumba
        - Napak
        - Nebbi
        - Ngora
        - Ntoroko
        - Ntungamo
        - Nwoya
        - Obongi
        - Omoro
        - Otuke
        - Oyam
        - Pader
        - Pakwach
        - Pallisa
        - Rakai
        - Rubanda
        - Rubirizi
        - Rukiga
        - Rukungiri
        - Rwampara
        - Sembabule
        - Serere
        - Sheema
        - Sironko
        - Soroti
        - Soroti City
        - Terego
        - Tororo
        - Wakiso
        - Yumbe
        - Zombo
    ClientConfig:
      type: object
      required: [minimumAppVersion]
      properties:
        minimumAppVersion: { type: string }
        downloadUrl: { type: string }
        supportPhone: { type: string }
        supportEmail: { type: string }
    SignInCodeRequest:
      type: object
      required: [phone]
      properties:
        phone:
          type: string
          maxLength: 40
          description: A Ugandan number in any usual spelling.
        language: { $ref: '#/components/schemas/Language' }
    CodeDelivery:
      type: object
      required: [resendAfterSec]
      properties:
        resendAfterSec: { type: integer }
    SessionRequest:
      type: object
      required: [phone, code]
      properties:
        phone: { type: string, maxLength: 40 }
        code: { type: string, maxLength: 20 }
        language: { $ref: '#/components/schemas/Language' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    PushTokenRequest:
      type: object
      required: [token]
      properties:
        token: { type: string, minLength: 1, maxLength: 200 }
    User:
      type: object
      required: [id, phone, name, enterprises, role, language, isProfileComplete, createdAt]
      properties:
        id: { type: string, format: uuid }
        phone: { type: string }
        name:
          type: string
          description: Empty until profile setup.
        district: { $ref: '#/components/schemas/District' }
        enterprises: { type: array, items: { $ref: '#/components/schemas/Category' } }
        role: { $ref: '#/components/schemas/Role' }
        language: { $ref: '#/components/schemas/Language' }
        isProfileComplete: { type: boolean }
        applicationStatus: { $ref: '#/components/schemas/ApplicationStatus' }
        createdAt: { type: string, format: date-time }
    UserUpdate:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        district: { $ref: '#/components/schemas/District' }
        enterprises: { type: array, items: { $ref: '#/components/schemas/Category' }, maxItems: 5 }
        language: { $ref: '#/components/schemas/Language' }
    Thumbnail:
      type: object
      description: Stable public URLs of one picture.
      required: [smallUrl, largeUrl]
      properties:
        smallUrl:
          type: string
          description: For list rows; at most 15 kB.
        largeUrl:
          type: string
          description: For the width of a screen.
    Rating:
      type: object
      description: Absent until a course has a rating.
      required: [average, count]
      properties:
        average: { type: number, format: double }
        count: { type: integer }
    Person:
      type: object
      description: A deleted user has an empty name.
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    CourseSummary:
      type: object
      required:
        - id
        - title
        - category
        - spokenLanguage
        - thumbnail
        - instructorName
        - priceUgx
        - lessonCount
        - isOwned
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        spokenLanguage: { $ref: '#/components/schemas/SpokenLanguage' }
        thumbnail: { $ref: '#/components/schemas/Thumbnail' }
        instructorName: { type: string }
        priceUgx: { type: integer, format: int64 }
        lessonCount: { type: integer }
        rating: { $ref: '#/components/schemas/Rating' }
        isOwned: { type: boolean }
    CourseSummaryPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CourseSummary' } }
        nextCursor: { type: string }
    InstructorProfile:
      type: object
      required: [id, name, bio, enterprises, yearsFarming, isDeleted]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        bio: { type: string }
        enterprises: { type: array, items: { $ref: '#/components/schemas/Category' } }
        yearsFarming: { type: integer }
        district: { $ref: '#/components/schemas/District' }
        medianAnswerSec:
          type: integer
          description: Present from 5 answered threads.
        isDeleted:
          type: boolean
          description: A deleted instructor has an empty profile and takes no questions.
    CourseDetail:
      type: object
      required:
        - id
        - title
        - description
        - category
        - spokenLanguage
        - thumbnail
        - instructor
        - priceUgx
        - lessonCount
        - durationSec
        - sizeBytes
        - modules
        - isListed
        - shareUrl
        - isOwned
        - canPlayAll
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        description: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        spokenLanguage: { $ref: '#/components/schemas/SpokenLanguage' }
        thumbnail: { $ref: '#/components/schemas/Thumbnail' }
        instructor: { $ref: '#/components/schemas/InstructorProfile' }
        priceUgx: { type: integer, format: int64 }
        lessonCount: { type: integer }
        durationSec: { type: integer }
        sizeBytes: { type: integer, format: int64 }
        rating: { $ref: '#/components/schemas/Rating' }
        modules: { type: array, items: { $ref: '#/components/schemas/Module' } }
        isListed: { type: boolean }
        shareUrl: { type: string }
        isOwned: { type: boolean }
        canPlayAll:
          type: boolean
          description: True for a buyer, the author and reviewers.
        ownRating:
          type: integer
          description: The stars that the user gave.
        openPurchaseId:
          type: string
          format: uuid
          description: A purchase of the user that awaits approval.
    Module:
      type: object
      required: [id, title, lessons]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        lessons: { type: array, items: { $ref: '#/components/schemas/Lesson' } }
    Lesson:
      type: object
      required: [id, title, durationSec, sizeBytes, isPreview]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        durationSec: { type: integer }
        sizeBytes: { type: integer, format: int64 }
        isPreview: { type: boolean }
        blockedReason:
          type: string
          description: Present when a reviewer has blocked the lesson.
        progress: { $ref: '#/components/schemas/LessonProgress' }
    LessonProgress:
      type: object
      required: [positionSec, completed, watchedAt]
      properties:
        positionSec: { type: integer }
        completed: { type: boolean }
        watchedAt: { type: string, format: date-time }
    ProgressRequest:
      type: object
      required: [positionSec]
      properties:
        positionSec: { type: integer, minimum: 0, maximum: 3601 }
        completed:
          type: boolean
          description: >-
            Whether playback has reached 90% at any time. A position at 90% also completes the lesson.
        watchedAt:
          type: string
          format: date-time
          description: >-
            When the phone was at this position. Absent or in the future, it is the time of receipt.
    RatingRequest:
      type: object
      required: [stars]
      properties:
        stars: { type: integer, minimum: 1, maximum: 5 }
    LessonReference:
      type: object
      required: [id, title]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
    LibraryCourse:
      type: object
      required: [id, title, thumbnail, instructor, lessonCount, completedLessonCount, grantedAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        thumbnail: { $ref: '#/components/schemas/Thumbnail' }
        instructor: { $ref: '#/components/schemas/Person' }
        lessonCount: { type: integer }
        completedLessonCount: { type: integer }
        # The lesson that Continue opens; absent when every lesson is complete.
        nextLesson: { $ref: '#/components/schemas/LessonReference' }
        grantedAt: { type: string, format: date-time }
    LibraryCoursePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LibraryCourse' } }
        nextCursor: { type: string }
    Playback:
      type: object
      required: [url, format, expiresAt]
      properties:
        url: { type: string }
        format: { $ref: '#/components/schemas/PlaybackFormat' }
        expiresAt: { type: string, format: date-time }
    PlaybackFormat:
      type: string
      enum: [hls, mp4]
    PurchaseRequest:
      type: object
      required: [idempotencyKey, courseId, network, payerPhone, amountUgx]
      properties:
        idempotencyKey: { type: string, minLength: 1, maxLength: 64 }
        courseId: { type: string, format: uuid }
        network: { $ref: '#/components/schemas/Network' }
        payerPhone: { type: string, maxLength: 40 }
        amountUgx:
          type: integer
          format: int64
          minimum: 1
          description: The price that the app displayed.
    PurchaseStatus:
      type: string
      enum: [initiated, pending, succeeded, failed, expired]
    PaymentFailure:
      type: string
      description: Why a provider refused a charge or a transfer.
      enum:
        - insufficient_funds
        - declined
        - wrong_pin
        - approval_timeout
        - account_not_found
        - account_restricted
        - limit_reached
        - provider_unavailable
        - unknown
    Purchase:
      type: object
      required:
        - id
        - courseId
        - courseTitle
        - amountUgx
        - network
        - payerPhone
        - reference
        - status
        - isLate
        - createdAt
        - expiresInSec
      properties:
        id: { type: string, format: uuid }
        courseId: { type: string, format: uuid }
        courseTitle: { type: string }
        amountUgx: { type: integer, format: int64 }
        network: { $ref: '#/components/schemas/Network' }
        payerPhone: { type: string }
        reference:
          type: string
          description: What the receipt shows and support searches for.
        status: { $ref: '#/components/schemas/PurchaseStatus' }
        failure: { $ref: '#/components/schemas/PaymentFailure' }
        isLate:
          type: boolean
          description: Whether it succeeded after it had expired.
        refund: { $ref: '#/components/schemas/Refund' }
        createdAt: { type: string, format: date-time }
        expiresInSec:
          type: integer
          description: The time left to approve, which is independent of the clock of the phone.
        settledAt: { type: string, format: date-time }
    PurchasePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Purchase' } }
        nextCursor: { type: string }
    TransferStatus:
      type: string
      enum: [queued, sent, failed]
    Refund:
      type: object
      description: The return of a payment for a course that the user already owned.
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/TransferStatus' }
        sentAt: { type: string, format: date-time }
    VideoKind:
      type: string
      enum: [lesson, short]
    MediaState:
      type: string
      enum: [uploading, processing, ready, failed]
    VideoFailure:
      type: string
      enum:
        - unreadable_input
        - no_video_stream
        - duration_exceeded
        - truncated_input
        - transcode_failed
        - upload_expired
        - upload_cancelled
    UploadRequest:
      type: object
      required: [id, kind, sizeBytes]
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated; also the ID of the video.
        kind: { $ref: '#/components/schemas/VideoKind' }
        sizeBytes:
          type: integer
          format: int64
          minimum: 1
          description: At most 2,000,000,000, or the answer is `video_too_large`.
    Upload:
      type: object
      required: [video, sizeBytes, chunkSizeBytes, chunkCount, missingChunkIndexes]
      properties:
        video: { $ref: '#/components/schemas/Video' }
        sizeBytes: { type: integer, format: int64 }
        chunkSizeBytes: { type: integer }
        chunkCount: { type: integer }
        missingChunkIndexes: { type: array, items: { type: integer } }
    Video:
      type: object
      description: Duration, size and poster are those of the rendition, and are present once it is ready.
      required: [id, mediaState]
      properties:
        id: { type: string, format: uuid }
        mediaState: { $ref: '#/components/schemas/MediaState' }
        failure: { $ref: '#/components/schemas/VideoFailure' }
        durationSec: { type: integer }
        sizeBytes: { type: integer, format: int64 }
        poster: { $ref: '#/components/schemas/Thumbnail' }
    PhotoPurpose:
      type: string
      enum: [thumbnail, farm, message]
    Photo:
      type: object
      description: The URLs are signed unless the purpose is `thumbnail`.
      required: [id, smallUrl, largeUrl, width, height]
      properties:
        id: { type: string, format: uuid }
        smallUrl: { type: string }
        largeUrl: { type: string }
        width: { type: integer }
        height: { type: integer }
    Short:
      type: object
      required: [id, title, category, author, poster, durationSec, sizeBytes, viewCount]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        author: { $ref: '#/components/schemas/Person' }
        poster: { $ref: '#/components/schemas/Thumbnail' }
        durationSec: { type: integer }
        sizeBytes: { type: integer, format: int64 }
        viewCount: { type: integer }
    ShortPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Short' } }
        nextCursor: { type: string }
    ShortStatus:
      type: string
      enum: [in_review, approved, rejected]
    ShortRequest:
      type: object
      required: [id, title, category, videoId]
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated.
        title: { type: string, minLength: 1, maxLength: 120 }
        category: { $ref: '#/components/schemas/Category' }
        videoId:
          type: string
          format: uuid
          description: An upload of kind `short`, which may be unfinished.
    AuthoredShort:
      type: object
      required: [id, title, category, status, video, viewCount, createdAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        status: { $ref: '#/components/schemas/ShortStatus' }
        reviewReason: { type: string }
        video: { $ref: '#/components/schemas/Video' }
        viewCount: { type: integer }
        createdAt: { type: string, format: date-time }
    AuthoredShortPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuthoredShort' } }
        nextCursor: { type: string }
    ThreadStatus:
      type: string
      enum: [waiting, answered, closed]
    ThreadRequest:
      type: object
      required: [id, courseId, message]
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated.
        courseId: { type: string, format: uuid }
        lessonId: { type: string, format: uuid }
        positionSec: { type: integer, minimum: 0, maximum: 3601 }
        message: { $ref: '#/components/schemas/MessageRequest' }
    MessageRequest:
      type: object
      description: Needs text, a photo or both.
      required: [id, text]
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated.
        text: { type: string, maxLength: 2000 }
        photoId: { type: string, format: uuid }
    ThreadLesson:
      type: object
      description: Where in the live revision the question was asked.
      required: [id, title, number, positionSec]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        number:
          type: integer
          description: The position of the lesson in the course, from 1.
        positionSec: { type: integer }
    Thread:
      type: object
      required:
        - id
        - courseId
        - courseTitle
        - learner
        - instructor
        - status
        - excerpt
        - isUnread
        - askedAt
        - dueAt
        - lastMessageAt
      properties:
        id: { type: string, format: uuid }
        courseId: { type: string, format: uuid }
        courseTitle: { type: string }
        learner: { $ref: '#/components/schemas/Person' }
        instructor: { $ref: '#/components/schemas/Person' }
        status: { $ref: '#/components/schemas/ThreadStatus' }
        excerpt:
          type: string
          description: The start of the first message; empty when that is only a photo.
        lesson: { $ref: '#/components/schemas/ThreadLesson' }
        isUnread: { type: boolean }
        askedAt: { type: string, format: date-time }
        dueAt: { type: string, format: date-time }
        answeredAt: { type: string, format: date-time }
        lastMessageAt: { type: string, format: date-time }
    ThreadPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Thread' } }
        nextCursor: { type: string }
    Message:
      type: object
      required: [id, threadId, sequence, senderId, text, sentAt]
      properties:
        id: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        sequence:
          type: integer
          description: The position in the thread, from 1.
        senderId: { type: string, format: uuid }
        text: { type: string }
        photo: { $ref: '#/components/schemas/Photo' }
        sentAt: { type: string, format: date-time }
    MessagePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string }
    ReadPositionRequest:
      type: object
      required: [sequence]
      properties:
        sequence: { type: integer, minimum: 1, maximum: 1000000 }
    ThreadCounts:
      type: object
      required: [unreadCount, inboxCount]
      properties:
        unreadCount:
          type: integer
          description: Threads that the user asked, with unread replies.
        inboxCount:
          type: integer
          description: Threads that wait for the user to answer, or have an unread follow-up.
    SocketAuthentication:
      type: object
      required: [token]
      properties:
        token: { type: string }
    RealtimeEventType:
      type: string
      description: '`ready` follows authentication; the client then fetches what it missed.'
      enum: [ready, message.new, thread.answered, thread.due, thread.closed]
    RealtimeEvent:
      type: object
      description: An event names what changed; REST has the content.
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/RealtimeEventType' }
        threadId: { type: string, format: uuid }
        messageId: { type: string, format: uuid }
    NotificationTarget:
      type: string
      enum: [thread, application, authored_course, authored_shorts, course, purchase, earnings]
    NotificationData:
      type: object
      description: The data of a push notification, which names the screen that a tap opens.
      required: [target]
      properties:
        target: { $ref: '#/components/schemas/NotificationTarget' }
        id: { type: string, format: uuid }
    ApplicationStatus:
      type: string
      enum: [pending, approved, rejected]
    ApplicationRequest:
      type: object
      required: [bio, enterprises, yearsFarming, district, momoNumber, momoNetwork, photoIds]
      properties:
        bio: { type: string, minLength: 1, maxLength: 4000 }
        enterprises: { type: array, items: { $ref: '#/components/schemas/Category' }, minItems: 1, maxItems: 5 }
        yearsFarming: { type: integer, minimum: 0, maximum: 80 }
        district: { $ref: '#/components/schemas/District' }
        momoNumber: { type: string, maxLength: 40 }
        momoNetwork: { $ref: '#/components/schemas/Network' }
        photoIds: { type: array, items: { type: string, format: uuid }, maxItems: 3 }
    Application:
      type: object
      required:
        - id
        - status
        - bio
        - enterprises
        - yearsFarming
        - district
        - momoNumber
        - momoNetwork
        - photos
        - submittedAt
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ApplicationStatus' }
        reason: { type: string }
        bio: { type: string }
        enterprises: { type: array, items: { $ref: '#/components/schemas/Category' } }
        yearsFarming: { type: integer }
        district: { $ref: '#/components/schemas/District' }
        momoNumber: { type: string }
        momoNetwork: { $ref: '#/components/schemas/Network' }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        firstCourseId: { type: string, format: uuid }
        submittedAt: { type: string, format: date-time }
    PayoutNumberRequest:
      type: object
      required: [code, momoNumber, momoNetwork]
      properties:
        code: { type: string, maxLength: 20 }
        momoNumber: { type: string, maxLength: 40 }
        momoNetwork: { $ref: '#/components/schemas/Network' }
    CourseStatus:
      type: string
      description: >-
        `published` or `unlisted` once a revision has been approved; until then, the status of the open
        revision.
      enum: [draft, in_review, published, rejected, unlisted]
    RevisionStatus:
      type: string
      enum: [draft, in_review, rejected]
    CourseRequest:
      type: object
      required: [id, details]
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated.
        details: { $ref: '#/components/schemas/CourseDetails' }
    CourseDetails:
      type: object
      required: [title, category, description, priceUgx, spokenLanguage]
      properties:
        title: { type: string, minLength: 1, maxLength: 120 }
        category: { $ref: '#/components/schemas/Category' }
        description: { type: string, maxLength: 4000 }
        priceUgx: { type: integer, format: int64, minimum: 5000, maximum: 500000 }
        spokenLanguage: { $ref: '#/components/schemas/SpokenLanguage' }
        thumbnailPhotoId: { type: string, format: uuid }
    CourseDraft:
      type: object
      description: >-
        At most 300 lessons in all. Module and lesson IDs are client-generated and stable across revisions.
      required: [baseVersion, details, modules]
      properties:
        baseVersion:
          type: integer
          minimum: 0
          maximum: 1000000000
          description: The `version` that was edited.
        details: { $ref: '#/components/schemas/CourseDetails' }
        modules: { type: array, items: { $ref: '#/components/schemas/ModuleDraft' }, maxItems: 50 }
    ModuleDraft:
      type: object
      required: [id, title, lessons]
      properties:
        id: { type: string, format: uuid }
        title: { type: string, minLength: 1, maxLength: 120 }
        lessons: { type: array, items: { $ref: '#/components/schemas/LessonDraft' }, maxItems: 300 }
    LessonDraft:
      type: object
      required: [id, title]
      properties:
        id: { type: string, format: uuid }
        title: { type: string, minLength: 1, maxLength: 120 }
        videoId:
          type: string
          format: uuid
          description: An upload of kind `lesson`, which may be unfinished.
    Revision:
      type: object
      required: [details, modules]
      properties:
        details: { $ref: '#/components/schemas/CourseDetails' }
        # The uploaded photo, or else a frame of the first lesson.
        thumbnail: { $ref: '#/components/schemas/Thumbnail' }
        modules: { type: array, items: { $ref: '#/components/schemas/RevisionModule' } }
    RevisionModule:
      type: object
      required: [id, title, lessons]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        lessons: { type: array, items: { $ref: '#/components/schemas/RevisionLesson' } }
    RevisionLesson:
      type: object
      required: [id, title]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        video: { $ref: '#/components/schemas/Video' }
        blockedReason: { type: string }
    SubmitBlocker:
      type: string
      enum: [no_description, no_modules, empty_module, lesson_not_ready, application_rejected]
    AuthoredCourse:
      type: object
      required: [id, status, version, revision, submitBlockers]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/CourseStatus' }
        # The status of the open revision, if there is one.
        revisionStatus: { $ref: '#/components/schemas/RevisionStatus' }
        reviewReason:
          type: string
          description: The reason for the latest rejection or takedown.
        version:
          type: integer
          description: Rises with every change of content.
        revision: { $ref: '#/components/schemas/Revision' }
        submitBlockers: { type: array, items: { $ref: '#/components/schemas/SubmitBlocker' } }
    AuthoredCourseSummary:
      type: object
      required: [id, title, status, learnerCount, updatedAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        thumbnail: { $ref: '#/components/schemas/Thumbnail' }
        status: { $ref: '#/components/schemas/CourseStatus' }
        revisionStatus: { $ref: '#/components/schemas/RevisionStatus' }
        reviewReason: { type: string }
        learnerCount: { type: integer }
        submittedAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    AuthoredCourseSummaryPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuthoredCourseSummary' } }
        nextCursor: { type: string }
    Earnings:
      type: object
      description: '`shareUgx` equals `paidUgx` plus `queuedUgx` plus `pendingUgx`.'
      required: [grossUgx, shareUgx, paidUgx, queuedUgx, pendingUgx, minimumPayoutUgx, nextPayoutDate, weeks]
      properties:
        grossUgx: { type: integer, format: int64 }
        shareUgx: { type: integer, format: int64 }
        paidUgx: { type: integer, format: int64 }
        queuedUgx: { type: integer, format: int64 }
        pendingUgx: { type: integer, format: int64 }
        minimumPayoutUgx: { type: integer, format: int64 }
        nextPayoutDate:
          type: string
          format: date
          description: The next batch, in Kampala; it pays a balance of at least `minimumPayoutUgx`.
        weeks:
          type: array
          items: { $ref: '#/components/schemas/WeeklyEarning' }
          description: The last 8 weeks, oldest first.
    WeeklyEarning:
      type: object
      required: [startDate, shareUgx]
      properties:
        startDate: { type: string, format: date }
        shareUgx: { type: integer, format: int64 }
    CourseSales:
      type: object
      required: [courseId, courseTitle, saleCount, grossUgx, shareUgx]
      properties:
        courseId: { type: string, format: uuid }
        courseTitle: { type: string }
        saleCount: { type: integer }
        grossUgx: { type: integer, format: int64 }
        shareUgx: { type: integer, format: int64 }
    CourseSalesPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CourseSales' } }
        nextCursor: { type: string }
    Payout:
      type: object
      required: [id, amountUgx, momoNumber, momoNetwork, reference, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        amountUgx: { type: integer, format: int64 }
        momoNumber: { type: string }
        momoNetwork: { $ref: '#/components/schemas/Network' }
        reference: { type: string }
        status: { $ref: '#/components/schemas/TransferStatus' }
        failure: { $ref: '#/components/schemas/PaymentFailure' }
        createdAt: { type: string, format: date-time }
        sentAt: { type: string, format: date-time }
    PayoutPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Payout' } }
        nextCursor: { type: string }
    ReviewCounts:
      type: object
      required: [applicationCount, courseCount, shortCount, overdueThreadCount]
      properties:
        applicationCount: { type: integer }
        courseCount: { type: integer }
        shortCount: { type: integer }
        overdueThreadCount: { type: integer }
    FirstCourse:
      type: object
      required: [id, title, status]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        status: { $ref: '#/components/schemas/CourseStatus' }
    PendingApplication:
      type: object
      required:
        - id
        - submissionId
        - applicant
        - phone
        - bio
        - enterprises
        - yearsFarming
        - district
        - photos
        - submittedAt
      properties:
        id: { type: string, format: uuid }
        submissionId: { type: string, format: uuid }
        applicant: { $ref: '#/components/schemas/Person' }
        phone: { type: string }
        bio: { type: string }
        enterprises: { type: array, items: { $ref: '#/components/schemas/Category' } }
        yearsFarming: { type: integer }
        district: { $ref: '#/components/schemas/District' }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        firstCourse: { $ref: '#/components/schemas/FirstCourse' }
        submittedAt: { type: string, format: date-time }
    PendingApplicationPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PendingApplication' } }
        nextCursor: { type: string }
    PendingCourse:
      type: object
      required:
        - id
        - title
        - category
        - thumbnail
        - author
        - priceUgx
        - lessonCount
        - isUpdate
        - isAuthorApproved
        - submittedAt
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        thumbnail: { $ref: '#/components/schemas/Thumbnail' }
        author: { $ref: '#/components/schemas/Person' }
        priceUgx: { type: integer, format: int64 }
        lessonCount: { type: integer }
        isUpdate:
          type: boolean
          description: Whether the course has a live revision.
        isAuthorApproved: { type: boolean }
        submittedAt: { type: string, format: date-time }
    PendingCoursePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PendingCourse' } }
        nextCursor: { type: string }
    CourseSubmission:
      type: object
      required: [id, submissionId, author, isAuthorApproved, submitted, submittedAt]
      properties:
        id: { type: string, format: uuid }
        submissionId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Person' }
        isAuthorApproved: { type: boolean }
        submitted: { $ref: '#/components/schemas/Revision' }
        live: { $ref: '#/components/schemas/Revision' }
        submittedAt: { type: string, format: date-time }
    PendingShort:
      type: object
      required: [id, submissionId, title, category, author, video, submittedAt]
      properties:
        id: { type: string, format: uuid }
        submissionId:
          type: string
          format: uuid
          description: The ID of the video, since a short is submitted once.
        title: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        author: { $ref: '#/components/schemas/Person' }
        video: { $ref: '#/components/schemas/Video' }
        submittedAt: { type: string, format: date-time }
    PendingShortPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PendingShort' } }
        nextCursor: { type: string }
    Decision:
      type: string
      enum: [approve, reject]
    DecisionRequest:
      type: object
      required: [submissionId, decision]
      properties:
        submissionId:
          type: string
          format: uuid
          description: The submission that the reviewer saw.
        decision: { $ref: '#/components/schemas/Decision' }
        reason:
          type: string
          maxLength: 2000
          description: Required for a rejection.
    TakedownRequest:
      type: object
      required: [reason]
      properties:
        reason: { type: string, minLength: 1, maxLength: 2000 }
    OverdueThread:
      type: object
      required: [thread, instructorPhone]
      properties:
        thread: { $ref: '#/components/schemas/Thread' }
        instructorPhone: { type: string }
    OverdueThreadPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OverdueThread' } }
        nextCursor: { type: string }

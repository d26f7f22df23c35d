openapi: 3.1.0
info:
  title: Damga API
  version: '1'
paths:
  /api/v1/auth/refresh:
    post:
      operationId: post_auth_refresh
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - bearer: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tokens'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/auth/request-code:
    post:
      operationId: post_auth_request_code
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      security:
      - bearer: []
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/auth/sign-out:
    post:
      operationId: post_auth_sign_out
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - bearer: []
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/auth/verify-code:
    post:
      operationId: post_auth_verify_code
      description: Start a session. A new account has an empty `display_name`.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      security:
      - bearer: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/city:
    get:
      operationId: get_city
      tags:
      - city
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/City'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/downloads/{token}:
    get:
      operationId: get_downloads_token
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - downloads
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: ''
  /api/v1/health:
    get:
      operationId: get_health
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/me:
    get:
      operationId: get_me
      tags:
      - me
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    patch:
      operationId: patch_me
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountChangesRequest'
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/me/notifications:
    get:
      operationId: get_me_notifications
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      tags:
      - me
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: object
                properties:
                  results:
                    type: array
                    items:
                      $ref: '#/components/schemas/InboxEntry'
                  next_cursor:
                    anyOf:
                    - type: string
                    - type: 'null'
                required:
                - results
                - next_cursor
                additionalProperties: false
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/me/notifications/read:
    post:
      operationId: post_me_notifications_read
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationIdsRequest'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/me/notifications/read-all:
    post:
      operationId: post_me_notifications_read_all
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewestNotificationRequest'
        required: true
      security:
      - bearer: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/me/notifications/unread-count:
    get:
      operationId: get_me_notifications_unread_count
      tags:
      - me
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/uploads:
    post:
      operationId: post_uploads
      tags:
      - uploads
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Image'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
        email:
          type: string
        display_name:
          type: string
        role:
          $ref: '#/components/schemas/Role'
        language:
          $ref: '#/components/schemas/Language'
        interests:
          type: array
          items:
            $ref: '#/components/schemas/Interest'
        notify_email:
          type: boolean
        weekly_digest:
          type: boolean
        contest_notify:
          type: boolean
        created_at:
          type: string
          format: date-time
      required:
      - id
      - email
      - display_name
      - role
      - language
      - interests
      - notify_email
      - weekly_digest
      - contest_notify
      - created_at
      additionalProperties: false
    City:
      type: object
      properties:
        name:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        time_zone:
          type: string
        public_base_url:
          type: string
        terms_url:
          anyOf:
          - type: string
          - type: 'null'
        privacy_url:
          anyOf:
          - type: string
          - type: 'null'
        contact_email:
          anyOf:
          - type: string
          - type: 'null'
        server_time:
          type: string
          format: date-time
      required:
      - name
      - lat
      - lng
      - time_zone
      - public_base_url
      - terms_url
      - privacy_url
      - contact_email
      - server_time
      additionalProperties: false
    EmailRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    ErrorBody:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        params:
          type: object
          additionalProperties: {}
        fields:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
      required:
      - code
      - message
      - params
      - fields
      additionalProperties: false
    FieldError:
      type: object
      properties:
        field:
          type: string
        code:
          type: string
        message:
          type: string
      required:
      - field
      - code
      - message
      additionalProperties: false
    Health:
      type: object
      properties:
        status:
          type: string
          enum:
          - ok
      required:
      - status
      additionalProperties: false
    Image:
      type: object
      properties:
        id:
          type: string
        small_url:
          type: string
        medium_url:
          type: string
        large_url:
          type: string
      required:
      - id
      - small_url
      - medium_url
      - large_url
      additionalProperties: false
    InboxEntry:
      type: object
      properties:
        id:
          type: string
        kind:
          type: string
        title:
          type: string
        body:
          type: string
        link:
          type: string
        image_url:
          anyOf:
          - type: string
          - type: 'null'
        is_read:
          type: boolean
        created_at:
          type: string
          format: date-time
      required:
      - id
      - kind
      - title
      - body
      - link
      - image_url
      - is_read
      - created_at
      additionalProperties: false
    Interest:
      type: string
      enum:
      - coffee
      - local_food
      - breakfast
      - desserts
      - world_food
      - nightlife
      - music
      - art
      - history
      - nature
      - books
      - shopping
      - self_care
      - workshops
      - family
    Language:
      type: string
      enum:
      - tr
      - en
    NewestNotificationRequest:
      type: object
      properties:
        newest_notification_id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
      required:
      - newest_notification_id
    NotificationIdsRequest:
      type: object
      properties:
        notification_ids:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^[0-9a-z]{16}$
          maxItems: 100
      required:
      - notification_ids
    PatchedAccountChangesRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 1
          maxLength: 60
        language:
          enum:
          - tr
          - en
          type: string
          description: |-
            * `tr` - tr
            * `en` - en
          x-spec-enum-id: 906d47bb30ec79d8
        interests:
          type: array
          items:
            enum:
            - coffee
            - local_food
            - breakfast
            - desserts
            - world_food
            - nightlife
            - music
            - art
            - history
            - nature
            - books
            - shopping
            - self_care
            - workshops
            - family
            type: string
            description: |-
              * `coffee` - coffee
              * `local_food` - local_food
              * `breakfast` - breakfast
              * `desserts` - desserts
              * `world_food` - world_food
              * `nightlife` - nightlife
              * `music` - music
              * `art` - art
              * `history` - history
              * `nature` - nature
              * `books` - books
              * `shopping` - shopping
              * `self_care` - self_care
              * `workshops` - workshops
              * `family` - family
            x-spec-enum-id: cbc465018e2ef55f
          maxItems: 15
        notify_email:
          type: boolean
        weekly_digest:
          type: boolean
        contest_notify:
          type: boolean
    RefreshTokenRequest:
      type: object
      properties:
        refresh_token:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - refresh_token
    Role:
      type: string
      enum:
      - member
      - admin
    SignIn:
      type: object
      properties:
        tokens:
          $ref: '#/components/schemas/Tokens'
        account:
          $ref: '#/components/schemas/Account'
      required:
      - tokens
      - account
      additionalProperties: false
    Tokens:
      type: object
      properties:
        access_token:
          type: string
        refresh_token:
          type: string
        expires_in_seconds:
          type: integer
      required:
      - access_token
      - refresh_token
      - expires_in_seconds
      additionalProperties: false
    UnreadCount:
      type: object
      properties:
        unread_count:
          type: integer
      required:
      - unread_count
      additionalProperties: false
    UploadRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        file:
          type: string
          format: binary
      required:
      - file
    VerifyCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 20
      required:
      - code
      - email
  securitySchemes:
    bearer:
      type: http
      scheme: bearer
      bearerFormat: JWT

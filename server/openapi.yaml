openapi: 3.1.0
info:
  title: Damga API
  version: '1'
paths:
  /api/v1/addresses:
    get:
      operationId: get_addresses
      parameters:
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - addresses
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AddressMatches'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/admin/businesses:
    get:
      operationId: get_admin_businesses
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: status
        schema:
          enum:
          - pending
          - approved
          - rejected
          - suspended
          type: string
          x-spec-enum-id: 5099359dfd742577
          default: pending
          minLength: 1
        description: |-
          * `pending` - pending
          * `approved` - approved
          * `rejected` - rejected
          * `suspended` - suspended
      tags:
      - admin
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
                      $ref: '#/components/schemas/AdminBusinessSummary'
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
    post:
      operationId: post_admin_businesses
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewBusinessRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminBusinessDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/admin/businesses/{business_id}:
    get:
      operationId: get_admin_businesses_business_id
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - admin
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminBusinessDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    put:
      operationId: put_admin_businesses_business_id
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BusinessEditRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminBusinessDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/admin/businesses/{business_id}/approve:
    post:
      operationId: post_admin_businesses_business_id_approve
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - admin
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminBusinessDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/admin/businesses/{business_id}/owners:
    post:
      operationId: post_admin_businesses_business_id_owners
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminBusinessDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/admin/businesses/{business_id}/reject:
    post:
      operationId: post_admin_businesses_business_id_reject
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionReasonRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminBusinessDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/admin/businesses/{business_id}/suspend:
    post:
      operationId: post_admin_businesses_business_id_suspend
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionReasonRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminBusinessDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/admin/decisions:
    get:
      operationId: get_admin_decisions
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      tags:
      - admin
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
                      $ref: '#/components/schemas/DecisionEntry'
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
  /api/v1/businesses/{business_id}/invitations:
    post:
      operationId: post_businesses_business_id_invitations
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - businesses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationRequest'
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
  /api/v1/businesses/{business_id}/invitations/{invitation_id}:
    delete:
      operationId: delete_businesses_business_id_invitations_invitation_id
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: invitation_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - businesses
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
  /api/v1/businesses/{business_id}/leave:
    post:
      operationId: post_businesses_business_id_leave
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - businesses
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
  /api/v1/businesses/{business_id}/profile:
    get:
      operationId: get_businesses_business_id_profile
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - businesses
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BusinessDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    put:
      operationId: put_businesses_business_id_profile
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - businesses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BusinessEditRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BusinessDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/resubmit:
    post:
      operationId: post_businesses_business_id_resubmit
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - businesses
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BusinessDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/team:
    get:
      operationId: get_businesses_business_id_team
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - businesses
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/team/{membership_id}:
    put:
      operationId: put_businesses_business_id_team_membership_id
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: membership_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - businesses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TeamRoleRequest'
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
    delete:
      operationId: delete_businesses_business_id_team_membership_id
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: membership_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - businesses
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
  /api/v1/me/businesses:
    get:
      operationId: get_me_businesses
      tags:
      - me
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MyBusinesses'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: post_me_businesses
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewBusinessRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BusinessDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/me/invitations/{invitation_id}:
    delete:
      operationId: delete_me_invitations_invitation_id
      parameters:
      - in: path
        name: invitation_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - me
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
  /api/v1/me/invitations/{invitation_id}/accept:
    post:
      operationId: post_me_invitations_invitation_id_accept
      parameters:
      - in: path
        name: invitation_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - me
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MyBusiness'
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
    AddressMatch:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        address:
          type: string
        district:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
      required:
      - id
      - name
      - address
      - district
      - lat
      - lng
      additionalProperties: false
    AddressMatches:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AddressMatch'
      required:
      - results
      additionalProperties: false
    AdminBusinessDetail:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        category:
          $ref: '#/components/schemas/BusinessCategory'
        cover:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
        district:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        rating_average:
          anyOf:
          - type: number
            format: double
          - type: 'null'
        rating_count:
          type: integer
        opening_hours:
          $ref: '#/components/schemas/OpeningHours'
        description:
          type: string
        address:
          type: string
        phone:
          type: string
        messaging_number:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Image'
        meal_helper_on:
          type: boolean
        version:
          type: integer
        status:
          $ref: '#/components/schemas/BusinessStatus'
        status_reason:
          type: string
        plan:
          $ref: '#/components/schemas/Plan'
        owners:
          type: array
          items:
            $ref: '#/components/schemas/BusinessOwner'
        invited_owner_emails:
          type: array
          items:
            type: string
      required:
      - id
      - name
      - category
      - cover
      - district
      - lat
      - lng
      - rating_average
      - rating_count
      - opening_hours
      - description
      - address
      - phone
      - messaging_number
      - photos
      - meal_helper_on
      - version
      - status
      - status_reason
      - plan
      - owners
      - invited_owner_emails
      additionalProperties: false
    AdminBusinessSummary:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        category:
          $ref: '#/components/schemas/BusinessCategory'
        cover:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
        district:
          type: string
        status:
          $ref: '#/components/schemas/BusinessStatus'
        plan:
          $ref: '#/components/schemas/Plan'
        created_at:
          type: string
          format: date-time
      required:
      - id
      - name
      - category
      - cover
      - district
      - status
      - plan
      - created_at
      additionalProperties: false
    BusinessCategory:
      type: string
      enum:
      - cafe
      - restaurant
      - bakery
      - fast_food
      - bar
      - shop
      - beauty
      - culture
      - sport
      - services
    BusinessDetail:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        category:
          $ref: '#/components/schemas/BusinessCategory'
        cover:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
        district:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        rating_average:
          anyOf:
          - type: number
            format: double
          - type: 'null'
        rating_count:
          type: integer
        opening_hours:
          $ref: '#/components/schemas/OpeningHours'
        description:
          type: string
        address:
          type: string
        phone:
          type: string
        messaging_number:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Image'
        meal_helper_on:
          type: boolean
        version:
          type: integer
        status:
          $ref: '#/components/schemas/BusinessStatus'
        status_reason:
          type: string
      required:
      - id
      - name
      - category
      - cover
      - district
      - lat
      - lng
      - rating_average
      - rating_count
      - opening_hours
      - description
      - address
      - phone
      - messaging_number
      - photos
      - meal_helper_on
      - version
      - status
      - status_reason
      additionalProperties: false
    BusinessEditRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        category:
          enum:
          - cafe
          - restaurant
          - bakery
          - fast_food
          - bar
          - shop
          - beauty
          - culture
          - sport
          - services
          type: string
          description: |-
            * `cafe` - cafe
            * `restaurant` - restaurant
            * `bakery` - bakery
            * `fast_food` - fast_food
            * `bar` - bar
            * `shop` - shop
            * `beauty` - beauty
            * `culture` - culture
            * `sport` - sport
            * `services` - services
          x-spec-enum-id: adb5d6c033983d69
        description:
          type: string
          maxLength: 1000
        district:
          type: string
          maxLength: 60
        address:
          type: string
          minLength: 1
          maxLength: 200
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        phone:
          type: string
        messaging_number:
          type: string
        opening_hours:
          $ref: '#/components/schemas/OpeningHoursRequest'
        photo_ids:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^[0-9a-z]{16}$
          maxItems: 10
        base_version:
          type: integer
          maximum: 2147483647
          minimum: 1
      required:
      - address
      - base_version
      - category
      - description
      - district
      - lat
      - lng
      - messaging_number
      - name
      - opening_hours
      - phone
      - photo_ids
    BusinessOwner:
      type: object
      properties:
        display_name:
          type: string
        email:
          type: string
      required:
      - display_name
      - email
      additionalProperties: false
    BusinessStatus:
      type: string
      enum:
      - pending
      - approved
      - rejected
      - suspended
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
    DateOverride:
      type: object
      properties:
        date:
          type: string
        intervals:
          type: array
          items:
            $ref: '#/components/schemas/TimeInterval'
      required:
      - date
      - intervals
      additionalProperties: false
    DateOverrideRequest:
      type: object
      properties:
        date:
          type: string
          format: date
        intervals:
          type: array
          items:
            $ref: '#/components/schemas/TimeIntervalRequest'
          maxItems: 12
      required:
      - date
      - intervals
    DecisionEntry:
      type: object
      properties:
        id:
          type: string
        action:
          type: string
        subject_label:
          type: string
        note:
          type: string
        editor_name:
          anyOf:
          - type: string
          - type: 'null'
        created_at:
          type: string
          format: date-time
      required:
      - id
      - action
      - subject_label
      - note
      - editor_name
      - created_at
      additionalProperties: false
    DecisionReasonRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - reason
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
    InvitationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        role:
          enum:
          - cashier
          - staff
          - owner
          type: string
          description: |-
            * `cashier` - cashier
            * `staff` - staff
            * `owner` - owner
          x-spec-enum-id: ea5c56e2586c2ba3
      required:
      - email
      - role
    Language:
      type: string
      enum:
      - tr
      - en
    MyBusiness:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        category:
          $ref: '#/components/schemas/BusinessCategory'
        cover:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
        role:
          type: string
          enum:
          - cashier
          - staff
          - owner
        status:
          $ref: '#/components/schemas/BusinessStatus'
        status_reason:
          type: string
        plan:
          $ref: '#/components/schemas/Plan'
      required:
      - id
      - name
      - category
      - cover
      - role
      - status
      - status_reason
      - plan
      additionalProperties: false
    MyBusinesses:
      type: object
      properties:
        businesses:
          type: array
          items:
            $ref: '#/components/schemas/MyBusiness'
        invitations:
          type: array
          items:
            $ref: '#/components/schemas/ReceivedInvitation'
      required:
      - businesses
      - invitations
      additionalProperties: false
    NewBusinessRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        category:
          enum:
          - cafe
          - restaurant
          - bakery
          - fast_food
          - bar
          - shop
          - beauty
          - culture
          - sport
          - services
          type: string
          description: |-
            * `cafe` - cafe
            * `restaurant` - restaurant
            * `bakery` - bakery
            * `fast_food` - fast_food
            * `bar` - bar
            * `shop` - shop
            * `beauty` - beauty
            * `culture` - culture
            * `sport` - sport
            * `services` - services
          x-spec-enum-id: adb5d6c033983d69
        description:
          type: string
          maxLength: 1000
        district:
          type: string
          maxLength: 60
        address:
          type: string
          minLength: 1
          maxLength: 200
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        phone:
          type: string
        messaging_number:
          type: string
        opening_hours:
          $ref: '#/components/schemas/OpeningHoursRequest'
        photo_ids:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^[0-9a-z]{16}$
          maxItems: 10
        id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
      required:
      - address
      - category
      - description
      - district
      - lat
      - lng
      - messaging_number
      - name
      - opening_hours
      - phone
      - photo_ids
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
    OpeningHours:
      type: object
      properties:
        weekly:
          type: array
          items:
            $ref: '#/components/schemas/WeeklyInterval'
        overrides:
          type: array
          items:
            $ref: '#/components/schemas/DateOverride'
      required:
      - weekly
      - overrides
      additionalProperties: false
    OpeningHoursRequest:
      type: object
      description: Validates to an `OpeningHours` value, sorted and ready for a JSONField.
      properties:
        weekly:
          type: array
          items:
            $ref: '#/components/schemas/WeeklyIntervalRequest'
          maxItems: 84
        overrides:
          type: array
          items:
            $ref: '#/components/schemas/DateOverrideRequest'
          maxItems: 60
      required:
      - overrides
      - weekly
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
    Plan:
      type: string
      enum:
      - free
      - trial
      - paid
    ReceivedInvitation:
      type: object
      properties:
        id:
          type: string
        business:
          $ref: '#/components/schemas/VenueReference'
        role:
          type: string
          enum:
          - cashier
          - staff
          - owner
      required:
      - id
      - business
      - role
      additionalProperties: false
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
    SentInvitation:
      type: object
      properties:
        id:
          type: string
        email:
          type: string
        role:
          type: string
          enum:
          - cashier
          - staff
          - owner
        expires_at:
          type: string
          format: date-time
      required:
      - id
      - email
      - role
      - expires_at
      additionalProperties: false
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
    Team:
      type: object
      properties:
        members:
          type: array
          items:
            $ref: '#/components/schemas/TeamMember'
        invitations:
          type: array
          items:
            $ref: '#/components/schemas/SentInvitation'
      required:
      - members
      - invitations
      additionalProperties: false
    TeamMember:
      type: object
      properties:
        id:
          type: string
        display_name:
          type: string
        role:
          type: string
          enum:
          - cashier
          - staff
          - owner
        is_current_user:
          type: boolean
      required:
      - id
      - display_name
      - role
      - is_current_user
      additionalProperties: false
    TeamRoleRequest:
      type: object
      properties:
        role:
          enum:
          - cashier
          - staff
          - owner
          type: string
          description: |-
            * `cashier` - cashier
            * `staff` - staff
            * `owner` - owner
          x-spec-enum-id: ea5c56e2586c2ba3
      required:
      - role
    TimeInterval:
      type: object
      properties:
        open:
          type: string
        close:
          type: string
      required:
      - open
      - close
      additionalProperties: false
    TimeIntervalRequest:
      type: object
      properties:
        open:
          type: string
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        close:
          type: string
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - close
      - open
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
    VenueReference:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        category:
          $ref: '#/components/schemas/BusinessCategory'
        cover:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
      required:
      - id
      - name
      - category
      - cover
      additionalProperties: false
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
    WeeklyInterval:
      type: object
      properties:
        open:
          type: string
        close:
          type: string
        day:
          type: integer
      required:
      - open
      - close
      - day
      additionalProperties: false
    WeeklyIntervalRequest:
      type: object
      properties:
        open:
          type: string
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        close:
          type: string
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        day:
          type: integer
          maximum: 6
          minimum: 0
      required:
      - close
      - day
      - open
  securitySchemes:
    bearer:
      type: http
      scheme: bearer
      bearerFormat: JWT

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
  /api/v1/admin/businesses/{business_id}/invitations/{invitation_id}:
    delete:
      operationId: delete_admin_businesses_business_id_invitations_invitation_id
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
      - admin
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
  /api/v1/admin/businesses/{business_id}/payment:
    post:
      operationId: post_admin_businesses_business_id_payment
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
              $ref: '#/components/schemas/PaymentRequest'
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
  /api/v1/admin/contest-pledges:
    post:
      operationId: post_admin_contest_pledges
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewEditorPledgeRequest'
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
  /api/v1/admin/contest-pledges/{pledge_id}:
    delete:
      operationId: delete_admin_contest_pledges_pledge_id
      parameters:
      - in: path
        name: pledge_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - admin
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
  /api/v1/admin/contest-seasons:
    get:
      operationId: get_admin_contest_seasons
      tags:
      - admin
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminSeasonList'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: post_admin_contest_seasons
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewSeasonRequest'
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
  /api/v1/admin/contest-seasons/{season_id}:
    put:
      operationId: put_admin_contest_seasons_season_id
      parameters:
      - in: path
        name: season_id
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
              $ref: '#/components/schemas/SeasonChangesRequest'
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
      operationId: delete_admin_contest_seasons_season_id
      parameters:
      - in: path
        name: season_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - admin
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
  /api/v1/admin/contest-seasons/{season_id}/answers:
    get:
      operationId: get_admin_contest_seasons_season_id_answers
      parameters:
      - in: path
        name: season_id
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
                $ref: '#/components/schemas/SeasonAnswerCounts'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/admin/contest-seasons/{season_id}/end:
    post:
      operationId: post_admin_contest_seasons_season_id_end
      parameters:
      - in: path
        name: season_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - admin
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
  /api/v1/admin/contest-seasons/{season_id}/publish:
    post:
      operationId: post_admin_contest_seasons_season_id_publish
      parameters:
      - in: path
        name: season_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - admin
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
  /api/v1/admin/events:
    get:
      operationId: get_admin_events
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: period
        schema:
          enum:
          - current
          - past
          type: string
          x-spec-enum-id: 4eb4e218060206d4
          default: current
          minLength: 1
        description: |-
          * `current` - current
          * `past` - past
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
                      $ref: '#/components/schemas/ManagedEvent'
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
      operationId: post_admin_events
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventCreateRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManagedEvent'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/admin/events/{event_id}:
    put:
      operationId: put_admin_events_event_id
      parameters:
      - in: path
        name: event_id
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
              $ref: '#/components/schemas/EventUpdateRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManagedEvent'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/admin/events/{event_id}/cancel:
    post:
      operationId: post_admin_events_event_id_cancel
      parameters:
      - in: path
        name: event_id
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
                $ref: '#/components/schemas/ManagedEvent'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/admin/guides:
    get:
      operationId: get_admin_guides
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
                      $ref: '#/components/schemas/ManagedGuideSummary'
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
      operationId: post_admin_guides
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuideCreateRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManagedGuide'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/admin/guides/{guide_id}:
    get:
      operationId: get_admin_guides_guide_id
      parameters:
      - in: path
        name: guide_id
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
                $ref: '#/components/schemas/ManagedGuide'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    put:
      operationId: put_admin_guides_guide_id
      parameters:
      - in: path
        name: guide_id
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
              $ref: '#/components/schemas/GuideUpdateRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManagedGuide'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    delete:
      operationId: delete_admin_guides_guide_id
      parameters:
      - in: path
        name: guide_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - admin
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
  /api/v1/admin/places:
    post:
      operationId: post_admin_places
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlaceCreateRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlaceDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/admin/places/{place_id}:
    put:
      operationId: put_admin_places_place_id
      parameters:
      - in: path
        name: place_id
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
              $ref: '#/components/schemas/PlaceUpdateRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlaceDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    delete:
      operationId: delete_admin_places_place_id
      parameters:
      - in: path
        name: place_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - admin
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
  /api/v1/admin/reported-reviews:
    get:
      operationId: get_admin_reported_reviews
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
                      $ref: '#/components/schemas/ReportedReview'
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
  /api/v1/admin/reported-stories:
    get:
      operationId: get_admin_reported_stories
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
                      $ref: '#/components/schemas/ReportedStory'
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
  /api/v1/admin/reviews/{review_id}/decision:
    post:
      operationId: post_admin_reviews_review_id_decision
      parameters:
      - in: path
        name: review_id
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
              $ref: '#/components/schemas/ReviewDecisionRequest'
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
  /api/v1/admin/stories/{story_id}/decision:
    post:
      operationId: post_admin_stories_story_id_decision
      parameters:
      - in: path
        name: story_id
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
              $ref: '#/components/schemas/StoryDecisionRequest'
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
  /api/v1/admin/summary:
    get:
      operationId: get_admin_summary
      tags:
      - admin
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminSummary'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/admin/upgrades:
    get:
      operationId: get_admin_upgrades
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: status
        schema:
          enum:
          - pending
          - confirmed
          - declined
          type: string
          x-spec-enum-id: f90ab539137e1557
          default: pending
          minLength: 1
        description: |-
          * `pending` - pending
          * `confirmed` - confirmed
          * `declined` - declined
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
                      $ref: '#/components/schemas/AdminUpgrade'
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
  /api/v1/admin/upgrades/{upgrade_id}/decline:
    post:
      operationId: post_admin_upgrades_upgrade_id_decline
      parameters:
      - in: path
        name: upgrade_id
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
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/admin/weekly-picks:
    get:
      operationId: get_admin_weekly_picks
      tags:
      - admin
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PinSchedule'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    put:
      operationId: put_admin_weekly_picks
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PinListRequest'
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
  /api/v1/businesses/{business_id}/campaigns:
    get:
      operationId: get_businesses_business_id_campaigns
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: period
        schema:
          enum:
          - current
          - past
          type: string
          x-spec-enum-id: 4eb4e218060206d4
          default: current
          minLength: 1
        description: |-
          * `current` - current
          * `past` - past
      tags:
      - businesses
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
                      $ref: '#/components/schemas/ManagedCampaign'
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
      operationId: post_businesses_business_id_campaigns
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
              $ref: '#/components/schemas/CampaignCreateRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManagedCampaign'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/campaigns/{campaign_id}:
    put:
      operationId: put_businesses_business_id_campaigns_campaign_id
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: campaign_id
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
              $ref: '#/components/schemas/CampaignUpdateRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManagedCampaign'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/campaigns/{campaign_id}/end:
    post:
      operationId: post_businesses_business_id_campaigns_campaign_id_end
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: campaign_id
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
                $ref: '#/components/schemas/ManagedCampaign'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/cashier:
    get:
      operationId: get_businesses_business_id_cashier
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
                $ref: '#/components/schemas/CashierSession'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/contest-pledges:
    get:
      operationId: get_businesses_business_id_contest_pledges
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
                $ref: '#/components/schemas/PledgeSeasonList'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: post_businesses_business_id_contest_pledges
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
              $ref: '#/components/schemas/NewPledgeRequest'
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
  /api/v1/businesses/{business_id}/contest-pledges/{pledge_id}:
    delete:
      operationId: delete_businesses_business_id_contest_pledges_pledge_id
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: pledge_id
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
  /api/v1/businesses/{business_id}/events:
    get:
      operationId: get_businesses_business_id_events
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: period
        schema:
          enum:
          - current
          - past
          type: string
          x-spec-enum-id: 4eb4e218060206d4
          default: current
          minLength: 1
        description: |-
          * `current` - current
          * `past` - past
      tags:
      - businesses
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
                      $ref: '#/components/schemas/ManagedEvent'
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
      operationId: post_businesses_business_id_events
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
              $ref: '#/components/schemas/EventCreateRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManagedEvent'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/events/{event_id}:
    put:
      operationId: put_businesses_business_id_events_event_id
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: event_id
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
              $ref: '#/components/schemas/EventUpdateRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManagedEvent'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/events/{event_id}/cancel:
    post:
      operationId: post_businesses_business_id_events_event_id_cancel
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: event_id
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
                $ref: '#/components/schemas/ManagedEvent'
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
  /api/v1/businesses/{business_id}/menu:
    get:
      operationId: get_businesses_business_id_menu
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
                $ref: '#/components/schemas/EditorMenu'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/menu-export:
    get:
      operationId: get_businesses_business_id_menu_export
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: query
        name: file_format
        schema:
          enum:
          - xlsx
          - csv
          type: string
          x-spec-enum-id: b48a7dc2cc239c88
          minLength: 1
        description: |-
          * `xlsx` - xlsx
          * `csv` - csv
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
                $ref: '#/components/schemas/DownloadLink'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/menu-imports:
    post:
      operationId: post_businesses_business_id_menu_imports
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
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportSourceRequest'
          application/json:
            schema:
              $ref: '#/components/schemas/ImportSourceRequest'
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportTable'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/menu-imports/{import_id}:
    get:
      operationId: get_businesses_business_id_menu_imports_import_id
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: query
        name: has_header
        schema:
          type:
          - boolean
          - 'null'
      - in: path
        name: import_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: query
        name: sheet_index
        schema:
          type: integer
          minimum: 0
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
                $ref: '#/components/schemas/ImportTable'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/menu-imports/{import_id}/apply:
    post:
      operationId: post_businesses_business_id_menu_imports_import_id_apply
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: import_id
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
              $ref: '#/components/schemas/ImportOptionsRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportCounts'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/menu-imports/{import_id}/preview:
    post:
      operationId: post_businesses_business_id_menu_imports_import_id_preview
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: import_id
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
              $ref: '#/components/schemas/ImportOptionsRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPreview'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/menu/combos:
    post:
      operationId: post_businesses_business_id_menu_combos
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
              $ref: '#/components/schemas/CreateComboRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedMenuEntry'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/menu/combos/{combo_id}:
    put:
      operationId: put_businesses_business_id_menu_combos_combo_id
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: combo_id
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
              $ref: '#/components/schemas/UpdateComboRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedMenuEntry'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    delete:
      operationId: delete_businesses_business_id_menu_combos_combo_id
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: combo_id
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
  /api/v1/businesses/{business_id}/menu/items:
    post:
      operationId: post_businesses_business_id_menu_items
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
              $ref: '#/components/schemas/CreateMenuItemRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedMenuEntry'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/menu/items/{item_id}:
    put:
      operationId: put_businesses_business_id_menu_items_item_id
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: item_id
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
              $ref: '#/components/schemas/UpdateMenuItemRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedMenuEntry'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    delete:
      operationId: delete_businesses_business_id_menu_items_item_id
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: item_id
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
  /api/v1/businesses/{business_id}/menu/meal-helper:
    put:
      operationId: put_businesses_business_id_menu_meal_helper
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
              $ref: '#/components/schemas/MealHelperSwitchRequest'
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
  /api/v1/businesses/{business_id}/menu/preview:
    get:
      operationId: get_businesses_business_id_menu_preview
      description: The diner's menu, also while the business is not listed.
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
                $ref: '#/components/schemas/PublicMenu'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/menu/repricing-preview:
    post:
      operationId: post_businesses_business_id_menu_repricing_preview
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
              $ref: '#/components/schemas/RepricingRuleRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RepricingPreview'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/menu/repricings:
    post:
      operationId: post_businesses_business_id_menu_repricings
      description: Applies a previewed rule. Answers 409 if the menu changed after
        the preview.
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
              $ref: '#/components/schemas/ApplyRepricingRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RepricingSummary'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/menu/repricings/{repricing_id}/undo:
    post:
      operationId: post_businesses_business_id_menu_repricings_repricing_id_undo
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: repricing_id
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
                $ref: '#/components/schemas/RepricingUndoResult'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/menu/section-order:
    put:
      operationId: put_businesses_business_id_menu_section_order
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
              $ref: '#/components/schemas/MenuOrderRequest'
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
  /api/v1/businesses/{business_id}/menu/sections:
    post:
      operationId: post_businesses_business_id_menu_sections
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
              $ref: '#/components/schemas/CreateMenuSectionRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedMenuEntry'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/menu/sections/{section_id}:
    put:
      operationId: put_businesses_business_id_menu_sections_section_id
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: section_id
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
              $ref: '#/components/schemas/UpdateMenuSectionRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedMenuEntry'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    delete:
      operationId: delete_businesses_business_id_menu_sections_section_id
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: section_id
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
  /api/v1/businesses/{business_id}/menu/sections/{section_id}/item-order:
    put:
      operationId: put_businesses_business_id_menu_sections_section_id_item_order
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: section_id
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
              $ref: '#/components/schemas/MenuOrderRequest'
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
  /api/v1/businesses/{business_id}/menu/sizes/{size_id}/sold-out:
    put:
      operationId: put_businesses_business_id_menu_sizes_size_id_sold_out
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: size_id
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
              $ref: '#/components/schemas/SoldOutRequest'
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
  /api/v1/businesses/{business_id}/plan:
    get:
      operationId: get_businesses_business_id_plan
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
                $ref: '#/components/schemas/PlanStatus'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/plan/trial:
    post:
      operationId: post_businesses_business_id_plan_trial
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
                $ref: '#/components/schemas/PlanStatus'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/plan/upgrade:
    post:
      operationId: post_businesses_business_id_plan_upgrade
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
              $ref: '#/components/schemas/UpgradeNoteRequest'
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
  /api/v1/businesses/{business_id}/price-list:
    get:
      operationId: get_businesses_business_id_price_list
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
                $ref: '#/components/schemas/PdfLink'
          description: ''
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
  /api/v1/businesses/{business_id}/report-card:
    get:
      operationId: get_businesses_business_id_report_card
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: query
        name: day_count
        schema:
          enum:
          - 7
          - 30
          - 90
          type: integer
          x-spec-enum-id: 2e5d1943e8d2dd5e
          default: 7
        description: |-
          * `7` - 7
          * `30` - 30
          * `90` - 90
      tags:
      - businesses
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportCard'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/report-card/export:
    get:
      operationId: get_businesses_business_id_report_card_export
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: query
        name: day_count
        schema:
          enum:
          - 7
          - 30
          - 90
          type: integer
          x-spec-enum-id: 2e5d1943e8d2dd5e
          default: 7
        description: |-
          * `7` - 7
          * `30` - 30
          * `90` - 90
      tags:
      - businesses
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DownloadLink'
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
  /api/v1/businesses/{business_id}/review-summary:
    get:
      operationId: get_businesses_business_id_review_summary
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
                $ref: '#/components/schemas/BusinessReviewSummary'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/reviews:
    get:
      operationId: get_businesses_business_id_reviews
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: is_unanswered
        schema:
          type: boolean
          default: false
      tags:
      - businesses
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
                      $ref: '#/components/schemas/ReviewDetail'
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
  /api/v1/businesses/{business_id}/reviews/{review_id}/reply:
    put:
      operationId: put_businesses_business_id_reviews_review_id_reply
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: review_id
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
              $ref: '#/components/schemas/ReviewReplyInputRequest'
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
      operationId: delete_businesses_business_id_reviews_review_id_reply
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: review_id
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
  /api/v1/businesses/{business_id}/stamp-programs:
    get:
      operationId: get_businesses_business_id_stamp_programs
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
                $ref: '#/components/schemas/StampProgramList'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: post_businesses_business_id_stamp_programs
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
              $ref: '#/components/schemas/NewProgramRequest'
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
  /api/v1/businesses/{business_id}/stamp-programs/{program_id}:
    put:
      operationId: put_businesses_business_id_stamp_programs_program_id
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: program_id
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
              $ref: '#/components/schemas/ProgramChangesRequest'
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
  /api/v1/businesses/{business_id}/stamp-programs/{program_id}/primary:
    put:
      operationId: put_businesses_business_id_stamp_programs_program_id_primary
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: program_id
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
  /api/v1/businesses/{business_id}/stamp-programs/{program_id}/status:
    put:
      operationId: put_businesses_business_id_stamp_programs_program_id_status
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: program_id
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
              $ref: '#/components/schemas/ProgramStatusChangeRequest'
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
  /api/v1/businesses/{business_id}/stamps:
    get:
      operationId: get_businesses_business_id_stamps
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: staff_id
        schema:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
      tags:
      - businesses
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
                      $ref: '#/components/schemas/BusinessHistoryEntry'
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
  /api/v1/businesses/{business_id}/stamps/{stamp_id}/undo:
    post:
      operationId: post_businesses_business_id_stamps_stamp_id_undo
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: stamp_id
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
                $ref: '#/components/schemas/StampReceipt'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/stamps/totals:
    get:
      operationId: get_businesses_business_id_stamps_totals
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
                $ref: '#/components/schemas/CashierTotals'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/stories:
    get:
      operationId: get_businesses_business_id_stories
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: period
        schema:
          enum:
          - current
          - past
          type: string
          x-spec-enum-id: 4eb4e218060206d4
          default: current
          minLength: 1
        description: |-
          * `current` - current
          * `past` - past
      tags:
      - businesses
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
                      $ref: '#/components/schemas/ManagedStory'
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
      operationId: post_businesses_business_id_stories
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
              $ref: '#/components/schemas/StoryCreateRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManagedStory'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/stories/{story_id}:
    put:
      operationId: put_businesses_business_id_stories_story_id
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: story_id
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
              $ref: '#/components/schemas/StoryUpdateRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManagedStory'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/stories/{story_id}/end:
    post:
      operationId: post_businesses_business_id_stories_story_id_end
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: story_id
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
                $ref: '#/components/schemas/ManagedStory'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/summary:
    get:
      operationId: get_businesses_business_id_summary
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
                $ref: '#/components/schemas/ConsoleSummary'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/table-cards:
    get:
      operationId: get_businesses_business_id_table_cards
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: query
        name: table_id
        schema:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        description: 'Print this table only. Default: all tables.'
      tags:
      - businesses
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PdfLink'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/table-codes:
    get:
      operationId: get_businesses_business_id_table_codes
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
                $ref: '#/components/schemas/TableCodeList'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: post_businesses_business_id_table_codes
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
              $ref: '#/components/schemas/TableCodeBatchRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TableCodeList'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/table-codes/{table_id}:
    put:
      operationId: put_businesses_business_id_table_codes_table_id
      parameters:
      - in: path
        name: business_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: table_id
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
              $ref: '#/components/schemas/TableCodeUpdateRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TableCodeDetail'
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
  /api/v1/businesses/{business_id}/vouchers/check:
    post:
      operationId: post_businesses_business_id_vouchers_check
      description: A read, sent as POST to keep the code out of access logs.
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
              $ref: '#/components/schemas/VoucherCodeRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScannedVoucher'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/vouchers/collect:
    post:
      operationId: post_businesses_business_id_vouchers_collect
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
              $ref: '#/components/schemas/VoucherCodeRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScannedVoucher'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/businesses/{business_id}/withdraw:
    post:
      operationId: post_businesses_business_id_withdraw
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
  /api/v1/calendar.ics:
    get:
      operationId: get_calendar_ics
      description: The subscription feed. Cancelled events stay in it, so that subscribers
        are updated.
      tags:
      - calendar.ics
      security:
      - bearer: []
      - {}
      responses:
        '200':
          content:
            text/calendar:
              schema:
                type: string
          description: ''
  /api/v1/campaigns:
    get:
      operationId: get_campaigns
      description: Active campaigns, those that end soonest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      tags:
      - campaigns
      security:
      - bearer: []
      - {}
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
                      $ref: '#/components/schemas/CampaignSummary'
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
  /api/v1/campaigns/{campaign_id}:
    get:
      operationId: get_campaigns_campaign_id
      parameters:
      - in: path
        name: campaign_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - campaigns
      security:
      - bearer: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CampaignDetail'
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
  /api/v1/contest:
    get:
      operationId: get_contest
      tags:
      - contest
      security:
      - bearer: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contest'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/contest/entries:
    post:
      operationId: post_contest_entries
      tags:
      - contest
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContestEntryRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContestResult'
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
  /api/v1/event-days:
    get:
      operationId: get_event_days
      description: The dates to mark on the calendar.
      parameters:
      - in: query
        name: end_date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: start_date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: type
        schema:
          enum:
          - concert
          - festival
          - exhibition
          - workshop
          type: string
          x-spec-enum-id: 806ffe66fd70ee18
          minLength: 1
        description: |-
          * `concert` - Concert
          * `festival` - Festival
          * `exhibition` - Exhibition
          * `workshop` - Workshop
      tags:
      - event-days
      security:
      - bearer: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventDays'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/events:
    get:
      operationId: get_events
      description: Events that overlap the date range and have not ended, by start.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: end_date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: start_date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: type
        schema:
          enum:
          - concert
          - festival
          - exhibition
          - workshop
          type: string
          x-spec-enum-id: 806ffe66fd70ee18
          minLength: 1
        description: |-
          * `concert` - Concert
          * `festival` - Festival
          * `exhibition` - Exhibition
          * `workshop` - Workshop
      tags:
      - events
      security:
      - bearer: []
      - {}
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
                      $ref: '#/components/schemas/EventSummary'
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
  /api/v1/events/{event_id}:
    get:
      operationId: get_events_event_id
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - events
      security:
      - bearer: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/events/{event_id}/calendar.ics:
    get:
      operationId: get_events_event_id_calendar_ics
      parameters:
      - in: path
        name: event_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - events
      security:
      - bearer: []
      - {}
      responses:
        '200':
          content:
            text/calendar:
              schema:
                type: string
          description: ''
  /api/v1/feed:
    get:
      operationId: get_feed
      description: Everything on Home. A guest's deck is seeded by the X-Installation-Id
        header.
      parameters:
      - in: query
        name: interests
        schema:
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
        description: A guest's interests. A member's come from the account.
      tags:
      - feed
      security:
      - bearer: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Feed'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/guides:
    get:
      operationId: get_guides
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: kind
        schema:
          enum:
          - guide
          - collection
          type: string
          x-spec-enum-id: c95dffed383a901f
          minLength: 1
        description: |-
          * `guide` - Guide
          * `collection` - Collection
      tags:
      - guides
      security:
      - bearer: []
      - {}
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
                      $ref: '#/components/schemas/GuideSummary'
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
  /api/v1/guides/{guide_id}:
    get:
      operationId: get_guides_guide_id
      parameters:
      - in: path
        name: guide_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - guides
      security:
      - bearer: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuideDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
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
  /api/v1/map-pins:
    get:
      operationId: get_map_pins
      description: Every venue and place in the radius, unpaginated, for the app to
        cluster.
      parameters:
      - in: query
        name: category
        schema:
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
          - museum
          - park
          - historic
          type: string
          x-spec-enum-id: 2ccaa1fda5872949
          minLength: 1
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
          * `museum` - museum
          * `park` - park
          * `historic` - historic
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: open_now
        schema:
          type: boolean
          default: false
      - in: query
        name: radius_km
        schema:
          type: number
          format: double
          maximum: 100
          minimum: 0
          default: 3.0
      tags:
      - map-pins
      security:
      - bearer: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MapPins'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/map-pins/{pin_id}:
    get:
      operationId: get_map_pins_pin_id
      parameters:
      - in: path
        name: pin_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - map-pins
      security:
      - bearer: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/VenueTarget'
                - $ref: '#/components/schemas/PlaceTarget'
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
  /api/v1/me/blocks:
    get:
      operationId: get_me_blocks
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
                      $ref: '#/components/schemas/ReviewAuthor'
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
  /api/v1/me/blocks/{member_id}:
    put:
      operationId: put_me_blocks_member_id
      parameters:
      - in: path
        name: member_id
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
    delete:
      operationId: delete_me_blocks_member_id
      parameters:
      - in: path
        name: member_id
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
  /api/v1/me/deletion:
    get:
      operationId: get_me_deletion
      tags:
      - me
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionRequirements'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: post_me_deletion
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
  /api/v1/me/export:
    get:
      operationId: get_me_export
      tags:
      - me
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DownloadLink'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/me/favourite-keys:
    get:
      operationId: get_me_favourite_keys
      tags:
      - me
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FavouriteKeys'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/me/favourites:
    get:
      operationId: get_me_favourites
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: target_type
        schema:
          enum:
          - venue
          - place
          - event
          - campaign
          - guide
          type: string
          x-spec-enum-id: 5618bc2b025458f5
          minLength: 1
        description: |-
          * `venue` - Venue
          * `place` - Place
          * `event` - Event
          * `campaign` - Campaign
          * `guide` - Guide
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
                      $ref: '#/components/schemas/FavouriteEntry'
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
  /api/v1/me/favourites/{target_type}/{target_id}:
    put:
      operationId: put_me_favourites_target_type_target_id
      parameters:
      - in: path
        name: target_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: target_type
        schema:
          type: string
          enum:
          - campaign
          - event
          - guide
          - place
          - venue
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
    delete:
      operationId: delete_me_favourites_target_type_target_id
      parameters:
      - in: path
        name: target_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: target_type
        schema:
          type: string
          enum:
          - campaign
          - event
          - guide
          - place
          - venue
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
  /api/v1/me/followed-venue-ids:
    get:
      operationId: get_me_followed_venue_ids
      tags:
      - me
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FollowedVenueIds'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/me/follows:
    get:
      operationId: get_me_follows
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
                      $ref: '#/components/schemas/FollowedVenue'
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
  /api/v1/me/follows/{venue_id}:
    put:
      operationId: put_me_follows_venue_id
      parameters:
      - in: path
        name: venue_id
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
    delete:
      operationId: delete_me_follows_venue_id
      parameters:
      - in: path
        name: venue_id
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
  /api/v1/me/reviews/{target_type}/{target_id}:
    post:
      operationId: post_me_reviews_target_type_target_id
      parameters:
      - in: path
        name: target_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: target_type
        schema:
          type: string
        required: true
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewInputRequest'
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
      operationId: delete_me_reviews_target_type_target_id
      parameters:
      - in: path
        name: target_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: target_type
        schema:
          type: string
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
  /api/v1/me/vouchers/{voucher_id}:
    get:
      operationId: get_me_vouchers_voucher_id
      parameters:
      - in: path
        name: voucher_id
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
                $ref: '#/components/schemas/VoucherDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/passport:
    get:
      operationId: get_passport
      tags:
      - passport
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passport'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/passport/cards/{card_id}/redeem:
    post:
      operationId: post_passport_cards_card_id_redeem
      parameters:
      - in: path
        name: card_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - passport
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoucherDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/passport/credential:
    get:
      operationId: get_passport_credential
      tags:
      - passport
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberCredentialDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/passport/history:
    get:
      operationId: get_passport_history
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      tags:
      - passport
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
                      $ref: '#/components/schemas/PassportHistoryEntry'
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
  /api/v1/places:
    get:
      operationId: get_places
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: kind
        schema:
          enum:
          - museum
          - park
          - historic
          type: string
          x-spec-enum-id: ae754575615b2129
          minLength: 1
        description: |-
          * `museum` - Museum
          * `park` - Park
          * `historic` - Historic
      tags:
      - places
      security:
      - bearer: []
      - {}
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
                      $ref: '#/components/schemas/PlaceSummary'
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
  /api/v1/places/{place_id}:
    get:
      operationId: get_places_place_id
      parameters:
      - in: path
        name: place_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - places
      security:
      - bearer: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlaceDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/readiness:
    get:
      operationId: get_readiness
      tags:
      - readiness
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Readiness'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/review-targets/{target_type}/{target_id}:
    get:
      operationId: get_review_targets_target_type_target_id
      parameters:
      - in: path
        name: target_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: target_type
        schema:
          type: string
        required: true
      tags:
      - review-targets
      security:
      - bearer: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewOverview'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/review-targets/{target_type}/{target_id}/reviews:
    get:
      operationId: get_review_targets_target_type_target_id_reviews
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: stars
        schema:
          type: integer
          maximum: 5
          minimum: 1
      - in: path
        name: target_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      - in: path
        name: target_type
        schema:
          type: string
        required: true
      tags:
      - review-targets
      security:
      - bearer: []
      - {}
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
                      $ref: '#/components/schemas/ReviewDetail'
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
  /api/v1/reviews/{review_id}/reports:
    post:
      operationId: post_reviews_review_id_reports
      parameters:
      - in: path
        name: review_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - reviews
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewReportRequest'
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
  /api/v1/search:
    get:
      operationId: get_search
      description: The first page of every tab, or one page of `tab`.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          pattern: ^[0-9]{1,5}$
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: open_now
        schema:
          type: boolean
          default: false
      - in: query
        name: order
        schema:
          enum:
          - relevance
          - price
          - distance
          type: string
          x-spec-enum-id: e7288560d16fdf96
          default: relevance
          minLength: 1
        description: |-
          * `relevance` - relevance
          * `price` - price
          * `distance` - distance
      - in: query
        name: q
        schema:
          type: string
          maxLength: 100
        required: true
      - in: query
        name: tab
        schema:
          enum:
          - venues
          - products
          - events
          - campaigns
          - guides
          type: string
          x-spec-enum-id: 74ac011ef8535693
          minLength: 1
        description: |-
          * `venues` - venues
          * `products` - products
          * `events` - events
          * `campaigns` - campaigns
          * `guides` - guides
      tags:
      - search
      security:
      - bearer: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchResults'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
    post:
      operationId: post_search
      description: The same search with allergen exclusions, which are health data
        and stay out of URLs.
      tags:
      - search
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SearchRequest'
        required: true
      security:
      - bearer: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchResults'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/stamps:
    post:
      operationId: post_stamps
      tags:
      - stamps
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StampRequest'
        required: true
      security:
      - bearer: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StampReceipt'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/stories:
    get:
      operationId: get_stories
      parameters:
      - in: query
        name: venue_id
        schema:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^[0-9a-z]{16}$
          maxItems: 30
      tags:
      - stories
      security:
      - bearer: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoryGroups'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/stories/{story_id}/reports:
    post:
      operationId: post_stories_story_id_reports
      parameters:
      - in: path
        name: story_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - stories
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StoryReportRequest'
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
  /api/v1/table-codes/{code}/menu:
    get:
      operationId: get_table_codes_code_menu
      description: '`code` is accepted in any letter case.'
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - table-codes
      security:
      - bearer: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublicMenu'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/taps:
    post:
      operationId: post_taps
      tags:
      - taps
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TapBatchRequest'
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
  /api/v1/venues:
    get:
      operationId: get_venues
      description: Venues and places, nearest first; without a position, around the
        city centre by name.
      parameters:
      - in: query
        name: category
        schema:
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
          - museum
          - park
          - historic
          type: string
          x-spec-enum-id: 2ccaa1fda5872949
          minLength: 1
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
          * `museum` - museum
          * `park` - park
          * `historic` - historic
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          pattern: ^[0-9]{1,5}$
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: open_now
        schema:
          type: boolean
          default: false
      - in: query
        name: radius_km
        schema:
          type: number
          format: double
          maximum: 100
          minimum: 0
          default: 3.0
      tags:
      - venues
      security:
      - bearer: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NearbyPage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/venues/{venue_id}:
    get:
      operationId: get_venues_venue_id
      parameters:
      - in: path
        name: venue_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - venues
      security:
      - bearer: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VenueDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/venues/{venue_id}/meal-suggestions:
    post:
      operationId: post_venues_venue_id_meal_suggestions
      description: A read that uses POST, so that allergen exclusions stay out of
        URLs and access logs.
      parameters:
      - in: path
        name: venue_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - venues
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MealRequestRequest'
        required: true
      security:
      - bearer: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MealSuggestions'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/venues/{venue_id}/menu:
    get:
      operationId: get_venues_venue_id_menu
      parameters:
      - in: path
        name: venue_id
        schema:
          type: string
          pattern: ^[0-9a-z]{16}$
        required: true
      tags:
      - venues
      security:
      - bearer: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublicMenu'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
  /api/v1/weekly-picks:
    get:
      operationId: get_weekly_picks
      parameters:
      - in: query
        name: interests
        schema:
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
        description: A guest's interests. A member's come from the account.
      tags:
      - weekly-picks
      security:
      - bearer: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WeeklyPicks'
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
        paid_until:
          anyOf:
          - type: string
            format: date
          - type: 'null'
        owners:
          type: array
          items:
            $ref: '#/components/schemas/BusinessOwner'
        owner_invitations:
          type: array
          items:
            $ref: '#/components/schemas/SentInvitation'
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
      - paid_until
      - owners
      - owner_invitations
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
    AdminSeason:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        starts_at:
          type: string
          format: date-time
        ends_at:
          type: string
          format: date-time
        phase:
          type: string
          enum:
          - draft
          - scheduled
          - live
          - ended
        pledges:
          type: array
          items:
            $ref: '#/components/schemas/PledgeDetail'
        version:
          type: integer
        description:
          type: string
        rules:
          type: string
        questions:
          type: array
          items:
            $ref: '#/components/schemas/Question'
        entry_count:
          type: integer
        winner_count:
          type: integer
      required:
      - id
      - title
      - starts_at
      - ends_at
      - phase
      - pledges
      - version
      - description
      - rules
      - questions
      - entry_count
      - winner_count
      additionalProperties: false
    AdminSeasonList:
      type: object
      properties:
        seasons:
          type: array
          items:
            $ref: '#/components/schemas/AdminSeason'
      required:
      - seasons
      additionalProperties: false
    AdminSummary:
      type: object
      properties:
        pending_business_count:
          type: integer
        pending_upgrade_count:
          type: integer
        pending_report_count:
          type: integer
      required:
      - pending_business_count
      - pending_upgrade_count
      - pending_report_count
      additionalProperties: false
    AdminUpgrade:
      type: object
      properties:
        id:
          type: string
        status:
          $ref: '#/components/schemas/UpgradeStatus'
        note:
          type: string
        decline_reason:
          type: string
        paid_until:
          anyOf:
          - type: string
            format: date
          - type: 'null'
        created_at:
          type: string
          format: date-time
        business:
          $ref: '#/components/schemas/VenueReference'
        business_plan:
          $ref: '#/components/schemas/Plan'
        business_paid_until:
          anyOf:
          - type: string
            format: date
          - type: 'null'
        owners:
          type: array
          items:
            $ref: '#/components/schemas/BusinessOwner'
      required:
      - id
      - status
      - note
      - decline_reason
      - paid_until
      - created_at
      - business
      - business_plan
      - business_paid_until
      - owners
      additionalProperties: false
    Allergen:
      type: string
      enum:
      - gluten
      - crustaceans
      - eggs
      - fish
      - peanuts
      - soy
      - milk
      - tree_nuts
      - celery
      - mustard
      - sesame
      - sulphites
      - lupin
      - molluscs
    ApplyRepricingRequest:
      type: object
      properties:
        percent:
          type: number
          format: double
          maximum: 500
          minimum: -90
        step_kurus:
          type: integer
          maximum: 10000
          minimum: 1
        section_ids:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^[0-9a-z]{16}$
          maxItems: 5000
        include_combos:
          type: boolean
        id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        menu_revision:
          type: string
          maxLength: 32
      required:
      - include_combos
      - menu_revision
      - percent
      - section_ids
      - step_kurus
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
    BusinessHistoryEntry:
      type: object
      properties:
        id:
          type: string
        kind:
          $ref: '#/components/schemas/StampEventKind'
        is_undone:
          type: boolean
        created_at:
          type: string
          format: date-time
        program_name:
          type: string
        member_name:
          type: string
        staff_name:
          type: string
      required:
      - id
      - kind
      - is_undone
      - created_at
      - program_name
      - member_name
      - staff_name
      additionalProperties: false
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
    BusinessReviewSummary:
      type: object
      properties:
        star_counts:
          type: array
          items:
            type: integer
        venue_name:
          type: string
        unanswered_count:
          type: integer
        hidden_count:
          type: integer
      required:
      - star_counts
      - venue_name
      - unanswered_count
      - hidden_count
      additionalProperties: false
    BusinessStatus:
      type: string
      enum:
      - pending
      - approved
      - rejected
      - suspended
    CampaignCreateRequest:
      type: object
      description: A `starts_at` that is null or in the past starts the campaign now.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 100
        body:
          type: string
          maxLength: 1000
        photo_id:
          type:
          - string
          - 'null'
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        starts_at:
          type:
          - string
          - 'null'
          format: date-time
        last_day:
          type: string
          format: date
        id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
      required:
      - body
      - last_day
      - photo_id
      - starts_at
      - title
    CampaignDetail:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        body:
          type: string
        photo:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
        starts_at:
          type: string
          format: date-time
        last_day:
          type: string
          format: date
        venue:
          $ref: '#/components/schemas/VenueReference'
        address:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
      required:
      - id
      - title
      - body
      - photo
      - starts_at
      - last_day
      - venue
      - address
      - lat
      - lng
      additionalProperties: false
    CampaignStatus:
      type: string
      enum:
      - scheduled
      - active
      - ended
    CampaignSummary:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        body:
          type: string
        photo:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
        starts_at:
          type: string
          format: date-time
        last_day:
          type: string
          format: date
        venue:
          $ref: '#/components/schemas/VenueReference'
      required:
      - id
      - title
      - body
      - photo
      - starts_at
      - last_day
      - venue
      additionalProperties: false
    CampaignTarget:
      type: object
      properties:
        type:
          type: string
          enum:
          - campaign
        summary:
          $ref: '#/components/schemas/CampaignSummary'
      required:
      - type
      - summary
      additionalProperties: false
    CampaignUpdateRequest:
      type: object
      description: A `starts_at` that is null or in the past starts the campaign now.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 100
        body:
          type: string
          maxLength: 1000
        photo_id:
          type:
          - string
          - 'null'
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        starts_at:
          type:
          - string
          - 'null'
          format: date-time
        last_day:
          type: string
          format: date
        base_version:
          type: integer
          maximum: 2147483647
          minimum: 1
      required:
      - base_version
      - body
      - last_day
      - photo_id
      - starts_at
      - title
    CardStatus:
      type: string
      enum:
      - active
      - full
      - redeemed
    CashierProgram:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        reward:
          type: string
        stamps_needed:
          type: integer
      required:
      - id
      - name
      - reward
      - stamps_needed
      additionalProperties: false
    CashierSession:
      type: object
      properties:
        venue:
          $ref: '#/components/schemas/VenueReference'
        is_listed:
          type: boolean
        can_manage_programs:
          type: boolean
        programs:
          type: array
          items:
            $ref: '#/components/schemas/CashierProgram'
        today_stamp_count:
          type: integer
      required:
      - venue
      - is_listed
      - can_manage_programs
      - programs
      - today_stamp_count
      additionalProperties: false
    CashierTotal:
      type: object
      properties:
        staff_id:
          type: string
        staff_name:
          type: string
        stamp_count:
          type: integer
        undo_count:
          type: integer
      required:
      - staff_id
      - staff_name
      - stamp_count
      - undo_count
      additionalProperties: false
    CashierTotals:
      type: object
      properties:
        day_count:
          type: integer
        cashiers:
          type: array
          items:
            $ref: '#/components/schemas/CashierTotal'
      required:
      - day_count
      - cashiers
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
    ComboDetail:
      type: object
      properties:
        id:
          type: string
        version:
          type: integer
        name:
          type: string
        photo:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
        price_kurus:
          type: integer
        serving_count:
          type: integer
        savings_kurus:
          type: integer
        is_available:
          type: boolean
        allergens:
          anyOf:
          - type: array
            items:
              $ref: '#/components/schemas/Allergen'
          - type: 'null'
        declared_allergens:
          type: array
          items:
            $ref: '#/components/schemas/Allergen'
        contains_alcohol:
          type: boolean
        contains_pork:
          type: boolean
        lines:
          type: array
          items:
            $ref: '#/components/schemas/ComboLineDetail'
      required:
      - id
      - version
      - name
      - photo
      - price_kurus
      - serving_count
      - savings_kurus
      - is_available
      - allergens
      - declared_allergens
      - contains_alcohol
      - contains_pork
      - lines
      additionalProperties: false
    ComboLineDetail:
      type: object
      properties:
        size_id:
          anyOf:
          - type: string
          - type: 'null'
        item_name:
          type: string
        size_label:
          type: string
        quantity:
          type: integer
      required:
      - size_id
      - item_name
      - size_label
      - quantity
      additionalProperties: false
    ComboLineRequest:
      type: object
      properties:
        size_id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        quantity:
          type: integer
          maximum: 99
          minimum: 1
      required:
      - quantity
      - size_id
    ConsoleSummary:
      type: object
      properties:
        checklist:
          $ref: '#/components/schemas/SetupChecklist'
        today:
          $ref: '#/components/schemas/TodayFigures'
        unanswered_review_count:
          type: integer
        plan_days_left:
          anyOf:
          - type: integer
          - type: 'null'
        campaign_limit:
          anyOf:
          - type: integer
          - type: 'null'
      required:
      - checklist
      - today
      - unanswered_review_count
      - plan_days_left
      - campaign_limit
      additionalProperties: false
    Contest:
      type: object
      properties:
        live_season:
          anyOf:
          - $ref: '#/components/schemas/LiveSeason'
          - type: 'null'
        next_season:
          anyOf:
          - $ref: '#/components/schemas/SeasonReference'
          - type: 'null'
        previous_season:
          anyOf:
          - $ref: '#/components/schemas/EndedSeason'
          - type: 'null'
      required:
      - live_season
      - next_season
      - previous_season
      additionalProperties: false
    ContestEntryRequest:
      type: object
      properties:
        season_id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        questions_version:
          type: integer
          maximum: 2147483647
          minimum: 1
        answers:
          type: array
          items:
            type: integer
            maximum: 3
            minimum: 0
          maxItems: 5
          minItems: 5
      required:
      - answers
      - questions_version
      - season_id
    ContestResult:
      type: object
      properties:
        answers:
          type: array
          items:
            type: integer
        is_all_correct:
          type: boolean
        voucher:
          anyOf:
          - $ref: '#/components/schemas/VoucherDetail'
          - type: 'null'
      required:
      - answers
      - is_all_correct
      - voucher
      additionalProperties: false
    ContestReward:
      type: object
      properties:
        id:
          type: string
        reward:
          type: string
        venue:
          $ref: '#/components/schemas/VenueReference'
      required:
      - id
      - reward
      - venue
      additionalProperties: false
    ContestSummary:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        starts_at:
          type: string
          format: date-time
        ends_at:
          type: string
          format: date-time
        has_entered:
          type: boolean
      required:
      - id
      - title
      - starts_at
      - ends_at
      - has_entered
      additionalProperties: false
    Course:
      type: string
      enum:
      - main
      - snack
      - drink
      - dessert
      - other
    CreateComboRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        price_kurus:
          type: integer
          maximum: 1000000000
          minimum: 0
        serving_count:
          type: integer
          maximum: 50
          minimum: 1
        lines:
          type: array
          items:
            $ref: '#/components/schemas/ComboLineRequest'
          maxItems: 20
          minItems: 1
        id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
      required:
      - lines
      - name
      - price_kurus
      - serving_count
    CreateMenuItemRequest:
      type: object
      properties:
        section_id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        name:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          maxLength: 500
        ingredients:
          type: string
          maxLength: 500
        photo_id:
          type:
          - string
          - 'null'
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        calories:
          type:
          - integer
          - 'null'
          maximum: 20000
          minimum: 0
        duration_minutes:
          type:
          - integer
          - 'null'
          maximum: 1440
          minimum: 1
        tags:
          type: array
          items:
            enum:
            - vegetarian
            - vegan
            - spicy
            - sugar_free
            - local
            type: string
            description: |-
              * `vegetarian` - Vegetarian
              * `vegan` - Vegan
              * `spicy` - Spicy
              * `sugar_free` - Sugar Free
              * `local` - Local
            x-spec-enum-id: f59416445dae701b
          maxItems: 5
        contains_alcohol:
          type: boolean
        contains_pork:
          type: boolean
        is_active:
          type: boolean
        sizes:
          type: array
          items:
            $ref: '#/components/schemas/MenuSizeRequest'
          maxItems: 50
          minItems: 1
        id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
      required:
      - calories
      - contains_alcohol
      - contains_pork
      - description
      - duration_minutes
      - ingredients
      - is_active
      - name
      - photo_id
      - section_id
      - sizes
      - tags
    CreateMenuSectionRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        kind:
          enum:
          - product
          - service
          - catalog
          type: string
          description: |-
            * `product` - Product
            * `service` - Service
            * `catalog` - Catalog
          x-spec-enum-id: 96cc32667755ce27
        course:
          enum:
          - main
          - snack
          - drink
          - dessert
          - other
          type: string
          description: |-
            * `main` - Main
            * `snack` - Snack
            * `drink` - Drink
            * `dessert` - Dessert
            * `other` - Other
          x-spec-enum-id: cae7ada0a6e5de00
        id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
      required:
      - course
      - kind
      - name
    CustomerVisits:
      type: object
      properties:
        new_customer_count:
          type: integer
        returning_customer_count:
          type: integer
        frequencies:
          type: array
          items:
            $ref: '#/components/schemas/VisitFrequency'
        average_days_between_visits:
          anyOf:
          - type: number
            format: double
          - type: 'null'
      required:
      - new_customer_count
      - returning_customer_count
      - frequencies
      - average_days_between_visits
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
    DeckCard:
      type: object
      properties:
        reason:
          $ref: '#/components/schemas/DeckReason'
        interest:
          anyOf:
          - $ref: '#/components/schemas/Interest'
          - type: 'null'
        target:
          anyOf:
          - $ref: '#/components/schemas/VenueTarget'
          - $ref: '#/components/schemas/PlaceTarget'
          - $ref: '#/components/schemas/EventTarget'
      required:
      - reason
      - interest
      - target
      additionalProperties: false
    DeckReason:
      type: string
      enum:
      - interest
      - top_rated
      - this_week
      - landmark
      - explore
    DeletionRequirements:
      type: object
      properties:
        solely_owned_businesses:
          type: array
          items:
            $ref: '#/components/schemas/VenueReference'
      required:
      - solely_owned_businesses
      additionalProperties: false
    Diet:
      type: string
      enum:
      - vegetarian
      - vegan
      - pork_free
    DietTag:
      type: string
      enum:
      - vegetarian
      - vegan
      - spicy
      - sugar_free
      - local
    DownloadLink:
      type: object
      properties:
        url:
          type: string
        file_name:
          type: string
        expires_at:
          type: string
          format: date-time
      required:
      - url
      - file_name
      - expires_at
      additionalProperties: false
    EditorMenu:
      type: object
      properties:
        sections:
          type: array
          items:
            $ref: '#/components/schemas/MenuSectionDetail'
        combos:
          type: array
          items:
            $ref: '#/components/schemas/ComboDetail'
        meal_helper_on:
          type: boolean
        prices_updated_at:
          anyOf:
          - type: string
            format: date-time
          - type: 'null'
        undoable_repricing:
          anyOf:
          - $ref: '#/components/schemas/RepricingSummary'
          - type: 'null'
      required:
      - sections
      - combos
      - meal_helper_on
      - prices_updated_at
      - undoable_repricing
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
    EndedSeason:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        starts_at:
          type: string
          format: date-time
        ends_at:
          type: string
          format: date-time
        questions:
          type: array
          items:
            $ref: '#/components/schemas/Question'
        result:
          anyOf:
          - $ref: '#/components/schemas/ContestResult'
          - type: 'null'
      required:
      - id
      - title
      - starts_at
      - ends_at
      - questions
      - result
      additionalProperties: false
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
    EventCreateRequest:
      type: object
      description: Dates and times are on the city's clock. Both times are null for
        an all-day event.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 100
        description:
          type: string
          maxLength: 2000
        type:
          enum:
          - concert
          - festival
          - exhibition
          - workshop
          type: string
          description: |-
            * `concert` - Concert
            * `festival` - Festival
            * `exhibition` - Exhibition
            * `workshop` - Workshop
          x-spec-enum-id: 806ffe66fd70ee18
        start_date:
          type: string
          format: date
        start_time:
          type:
          - string
          - 'null'
          format: time
        end_date:
          type: string
          format: date
        end_time:
          type:
          - string
          - 'null'
          format: time
        venue_name:
          type: string
          minLength: 1
          maxLength: 80
        address:
          type: string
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
        photo_id:
          type:
          - string
          - 'null'
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
      required:
      - address
      - description
      - end_date
      - end_time
      - lat
      - lng
      - photo_id
      - start_date
      - start_time
      - title
      - type
      - venue_name
    EventDays:
      type: object
      properties:
        days:
          type: array
          items:
            type: string
            format: date
      required:
      - days
      additionalProperties: false
    EventDetail:
      type: object
      properties:
        id:
          type: string
        business_id:
          anyOf:
          - type: string
          - type: 'null'
        title:
          type: string
        type:
          $ref: '#/components/schemas/EventType'
        starts_at:
          type: string
          format: date-time
        ends_at:
          type: string
          format: date-time
        first_day:
          type: string
          format: date
        last_day:
          type: string
          format: date
        is_all_day:
          type: boolean
        is_cancelled:
          type: boolean
        venue_name:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        photo:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
        description:
          type: string
        address:
          type: string
        organizer:
          anyOf:
          - $ref: '#/components/schemas/VenueReference'
          - type: 'null'
      required:
      - id
      - business_id
      - title
      - type
      - starts_at
      - ends_at
      - first_day
      - last_day
      - is_all_day
      - is_cancelled
      - venue_name
      - lat
      - lng
      - photo
      - description
      - address
      - organizer
      additionalProperties: false
    EventSummary:
      type: object
      properties:
        id:
          type: string
        business_id:
          anyOf:
          - type: string
          - type: 'null'
        title:
          type: string
        type:
          $ref: '#/components/schemas/EventType'
        starts_at:
          type: string
          format: date-time
        ends_at:
          type: string
          format: date-time
        first_day:
          type: string
          format: date
        last_day:
          type: string
          format: date
        is_all_day:
          type: boolean
        is_cancelled:
          type: boolean
        venue_name:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        photo:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
      required:
      - id
      - business_id
      - title
      - type
      - starts_at
      - ends_at
      - first_day
      - last_day
      - is_all_day
      - is_cancelled
      - venue_name
      - lat
      - lng
      - photo
      additionalProperties: false
    EventTarget:
      type: object
      properties:
        type:
          type: string
          enum:
          - event
        summary:
          $ref: '#/components/schemas/EventSummary'
      required:
      - type
      - summary
      additionalProperties: false
    EventType:
      type: string
      enum:
      - concert
      - festival
      - exhibition
      - workshop
    EventUpdateRequest:
      type: object
      description: Dates and times are on the city's clock. Both times are null for
        an all-day event.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 100
        description:
          type: string
          maxLength: 2000
        type:
          enum:
          - concert
          - festival
          - exhibition
          - workshop
          type: string
          description: |-
            * `concert` - Concert
            * `festival` - Festival
            * `exhibition` - Exhibition
            * `workshop` - Workshop
          x-spec-enum-id: 806ffe66fd70ee18
        start_date:
          type: string
          format: date
        start_time:
          type:
          - string
          - 'null'
          format: time
        end_date:
          type: string
          format: date
        end_time:
          type:
          - string
          - 'null'
          format: time
        venue_name:
          type: string
          minLength: 1
          maxLength: 80
        address:
          type: string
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
        photo_id:
          type:
          - string
          - 'null'
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        base_version:
          type: integer
          maximum: 2147483647
          minimum: 1
      required:
      - address
      - base_version
      - description
      - end_date
      - end_time
      - lat
      - lng
      - photo_id
      - start_date
      - start_time
      - title
      - type
      - venue_name
    FavouriteEntry:
      type: object
      properties:
        target_type:
          $ref: '#/components/schemas/TargetType'
        target_id:
          type: string
        title:
          type: string
        target:
          anyOf:
          - $ref: '#/components/schemas/VenueTarget'
          - $ref: '#/components/schemas/PlaceTarget'
          - $ref: '#/components/schemas/EventTarget'
          - $ref: '#/components/schemas/CampaignTarget'
          - $ref: '#/components/schemas/GuideTarget'
          - type: 'null'
      required:
      - target_type
      - target_id
      - title
      - target
      additionalProperties: false
    FavouriteKey:
      type: object
      properties:
        target_type:
          $ref: '#/components/schemas/TargetType'
        target_id:
          type: string
      required:
      - target_type
      - target_id
      additionalProperties: false
    FavouriteKeys:
      type: object
      properties:
        keys:
          type: array
          items:
            $ref: '#/components/schemas/FavouriteKey'
      required:
      - keys
      additionalProperties: false
    Feed:
      type: object
      properties:
        date:
          type: string
          format: date
        story_groups:
          type: array
          items:
            $ref: '#/components/schemas/StoryGroup'
        deck:
          type: array
          items:
            $ref: '#/components/schemas/DeckCard'
        events:
          type: array
          items:
            $ref: '#/components/schemas/EventSummary'
        campaigns:
          type: array
          items:
            $ref: '#/components/schemas/CampaignSummary'
        contest:
          anyOf:
          - $ref: '#/components/schemas/ContestSummary'
          - type: 'null'
        guides:
          type: array
          items:
            $ref: '#/components/schemas/GuideSummary'
        places:
          type: array
          items:
            $ref: '#/components/schemas/PlaceSummary'
      required:
      - date
      - story_groups
      - deck
      - events
      - campaigns
      - contest
      - guides
      - places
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
    FollowedVenue:
      type: object
      properties:
        venue_id:
          type: string
        name:
          type: string
        venue:
          anyOf:
          - $ref: '#/components/schemas/VenueSummary'
          - type: 'null'
      required:
      - venue_id
      - name
      - venue
      additionalProperties: false
    FollowedVenueIds:
      type: object
      properties:
        venue_ids:
          type: array
          items:
            type: string
      required:
      - venue_ids
      additionalProperties: false
    GuideCreateRequest:
      type: object
      properties:
        kind:
          enum:
          - guide
          - collection
          type: string
          description: |-
            * `guide` - Guide
            * `collection` - Collection
          x-spec-enum-id: c95dffed383a901f
        title:
          type: string
          minLength: 1
          maxLength: 100
        subtitle:
          type: string
          maxLength: 140
        body:
          type: string
          maxLength: 5000
        cover_id:
          type:
          - string
          - 'null'
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        is_published:
          type: boolean
        items:
          type: array
          items:
            $ref: '#/components/schemas/GuideItemRequest'
          maxItems: 50
        id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
      required:
      - body
      - cover_id
      - is_published
      - items
      - kind
      - subtitle
      - title
    GuideDetail:
      type: object
      properties:
        id:
          type: string
        kind:
          $ref: '#/components/schemas/GuideKind'
        title:
          type: string
        subtitle:
          type: string
        cover:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
        body:
          type: string
        items:
          type: array
          items:
            $ref: '#/components/schemas/GuideEntry'
      required:
      - id
      - kind
      - title
      - subtitle
      - cover
      - body
      - items
      additionalProperties: false
    GuideEntry:
      type: object
      properties:
        note:
          type: string
        target:
          anyOf:
          - $ref: '#/components/schemas/VenueTarget'
          - $ref: '#/components/schemas/PlaceTarget'
          - $ref: '#/components/schemas/EventTarget'
          - $ref: '#/components/schemas/CampaignTarget'
          - $ref: '#/components/schemas/GuideTarget'
      required:
      - note
      - target
      additionalProperties: false
    GuideItemRequest:
      type: object
      properties:
        target_type:
          enum:
          - venue
          - place
          - event
          - campaign
          - guide
          type: string
          description: |-
            * `venue` - Venue
            * `place` - Place
            * `event` - Event
            * `campaign` - Campaign
            * `guide` - Guide
          x-spec-enum-id: 5618bc2b025458f5
        target_id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        note:
          type: string
          maxLength: 300
      required:
      - note
      - target_id
      - target_type
    GuideKind:
      type: string
      enum:
      - guide
      - collection
    GuideSummary:
      type: object
      properties:
        id:
          type: string
        kind:
          $ref: '#/components/schemas/GuideKind'
        title:
          type: string
        subtitle:
          type: string
        cover:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
      required:
      - id
      - kind
      - title
      - subtitle
      - cover
      additionalProperties: false
    GuideTarget:
      type: object
      properties:
        type:
          type: string
          enum:
          - guide
        summary:
          $ref: '#/components/schemas/GuideSummary'
      required:
      - type
      - summary
      additionalProperties: false
    GuideUpdateRequest:
      type: object
      properties:
        kind:
          enum:
          - guide
          - collection
          type: string
          description: |-
            * `guide` - Guide
            * `collection` - Collection
          x-spec-enum-id: c95dffed383a901f
        title:
          type: string
          minLength: 1
          maxLength: 100
        subtitle:
          type: string
          maxLength: 140
        body:
          type: string
          maxLength: 5000
        cover_id:
          type:
          - string
          - 'null'
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        is_published:
          type: boolean
        items:
          type: array
          items:
            $ref: '#/components/schemas/GuideItemRequest'
          maxItems: 50
        base_version:
          type: integer
          maximum: 2147483647
          minimum: 1
      required:
      - base_version
      - body
      - cover_id
      - is_published
      - items
      - kind
      - subtitle
      - title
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
    ImportColumn:
      type: object
      properties:
        index:
          type: integer
        title:
          type: string
        sample_values:
          type: array
          items:
            type: string
        field:
          anyOf:
          - $ref: '#/components/schemas/ImportField'
          - type: 'null'
      required:
      - index
      - title
      - sample_values
      - field
      additionalProperties: false
    ImportColumnChoiceRequest:
      type: object
      properties:
        index:
          type: integer
          maximum: 63
          minimum: 0
        field:
          enum:
          - section
          - name
          - size
          - price
          - size_price
          - allergens
          - trace_allergens
          - description
          - ingredients
          - calories
          - serving_count
          - duration_minutes
          - contains_alcohol
          - contains_pork
          - tags
          - is_active
          type: string
          description: |-
            * `section` - Section
            * `name` - Name
            * `size` - Size
            * `price` - Price
            * `size_price` - Size Price
            * `allergens` - Allergens
            * `trace_allergens` - Trace Allergens
            * `description` - Description
            * `ingredients` - Ingredients
            * `calories` - Calories
            * `serving_count` - Serving Count
            * `duration_minutes` - Duration Minutes
            * `contains_alcohol` - Contains Alcohol
            * `contains_pork` - Contains Pork
            * `tags` - Tags
            * `is_active` - Is Active
          x-spec-enum-id: b812ff32370fa576
      required:
      - field
      - index
    ImportCounts:
      type: object
      properties:
        new:
          type: integer
        changed:
          type: integer
        unchanged:
          type: integer
        invalid:
          type: integer
        undeclared_allergens:
          type: integer
      required:
      - new
      - changed
      - unchanged
      - invalid
      - undeclared_allergens
      additionalProperties: false
    ImportField:
      type: string
      enum:
      - section
      - name
      - size
      - price
      - size_price
      - allergens
      - trace_allergens
      - description
      - ingredients
      - calories
      - serving_count
      - duration_minutes
      - contains_alcohol
      - contains_pork
      - tags
      - is_active
    ImportOptionsRequest:
      type: object
      properties:
        sheet_index:
          type: integer
          minimum: 0
        has_header:
          type:
          - boolean
          - 'null'
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumnChoiceRequest'
          maxItems: 64
        sections:
          type: array
          items:
            $ref: '#/components/schemas/ImportSectionChoiceRequest'
          maxItems: 5000
      required:
      - columns
      - sections
      - sheet_index
    ImportPreview:
      type: object
      properties:
        counts:
          $ref: '#/components/schemas/ImportCounts'
        sections:
          type: array
          items:
            $ref: '#/components/schemas/ImportSection'
        new_rows:
          type: array
          items:
            $ref: '#/components/schemas/ImportRow'
        changed_rows:
          type: array
          items:
            $ref: '#/components/schemas/ImportRow'
        invalid_rows:
          type: array
          items:
            $ref: '#/components/schemas/InvalidImportRow'
      required:
      - counts
      - sections
      - new_rows
      - changed_rows
      - invalid_rows
      additionalProperties: false
    ImportProblem:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        params:
          type: object
          additionalProperties:
            anyOf:
            - type: string
            - type: integer
      required:
      - code
      - message
      - params
      additionalProperties: false
    ImportRow:
      type: object
      properties:
        line_number:
          type: integer
        section:
          type: string
        name:
          type: string
        size:
          type: string
        price_kurus:
          type: integer
        previous_price_kurus:
          anyOf:
          - type: integer
          - type: 'null'
        allergens:
          anyOf:
          - type: array
            items:
              $ref: '#/components/schemas/Allergen'
          - type: 'null'
        contains_alcohol:
          type: boolean
        changed_fields:
          type: array
          items:
            $ref: '#/components/schemas/ImportField'
      required:
      - line_number
      - section
      - name
      - size
      - price_kurus
      - previous_price_kurus
      - allergens
      - contains_alcohol
      - changed_fields
      additionalProperties: false
    ImportSection:
      type: object
      properties:
        name:
          type: string
        kind:
          $ref: '#/components/schemas/MenuKind'
        course:
          $ref: '#/components/schemas/Course'
        is_alcoholic:
          type: boolean
        is_new:
          type: boolean
        row_count:
          type: integer
      required:
      - name
      - kind
      - course
      - is_alcoholic
      - is_new
      - row_count
      additionalProperties: false
    ImportSectionChoiceRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
        kind:
          enum:
          - product
          - service
          - catalog
          type: string
          description: |-
            * `product` - Product
            * `service` - Service
            * `catalog` - Catalog
          x-spec-enum-id: 96cc32667755ce27
        course:
          enum:
          - main
          - snack
          - drink
          - dessert
          - other
          type: string
          description: |-
            * `main` - Main
            * `snack` - Snack
            * `drink` - Drink
            * `dessert` - Dessert
            * `other` - Other
          x-spec-enum-id: cae7ada0a6e5de00
        is_alcoholic:
          type: boolean
      required:
      - course
      - is_alcoholic
      - kind
      - name
    ImportSourceRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        text:
          type: string
          minLength: 1
    ImportTable:
      type: object
      properties:
        id:
          type: string
        sheet_names:
          type: array
          items:
            type: string
        sheet_index:
          type: integer
        has_header:
          type: boolean
        row_count:
          type: integer
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        column_problem:
          anyOf:
          - $ref: '#/components/schemas/ImportProblem'
          - type: 'null'
      required:
      - id
      - sheet_names
      - sheet_index
      - has_header
      - row_count
      - columns
      - column_problem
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
        image:
          anyOf:
          - $ref: '#/components/schemas/Image'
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
      - image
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
    InvalidImportRow:
      type: object
      properties:
        line_number:
          type: integer
        name:
          type: string
        problem:
          $ref: '#/components/schemas/ImportProblem'
      required:
      - line_number
      - name
      - problem
      additionalProperties: false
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
    LimitUsage:
      type: object
      properties:
        used_count:
          type: integer
        limit:
          anyOf:
          - type: integer
          - type: 'null'
        free_limit:
          anyOf:
          - type: integer
          - type: 'null'
      required:
      - used_count
      - limit
      - free_limit
      additionalProperties: false
    LiveSeason:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        starts_at:
          type: string
          format: date-time
        ends_at:
          type: string
          format: date-time
        questions_version:
          type: integer
        description:
          type: string
        rules:
          type: string
        questions:
          type: array
          items:
            $ref: '#/components/schemas/PublicQuestion'
        rewards:
          type: array
          items:
            $ref: '#/components/schemas/ContestReward'
        result:
          anyOf:
          - $ref: '#/components/schemas/ContestResult'
          - type: 'null'
      required:
      - id
      - title
      - starts_at
      - ends_at
      - questions_version
      - description
      - rules
      - questions
      - rewards
      - result
      additionalProperties: false
    ManagedCampaign:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        body:
          type: string
        photo:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
        starts_at:
          type: string
          format: date-time
        last_day:
          type: string
          format: date
        version:
          type: integer
        status:
          $ref: '#/components/schemas/CampaignStatus'
      required:
      - id
      - title
      - body
      - photo
      - starts_at
      - last_day
      - version
      - status
      additionalProperties: false
    ManagedEvent:
      type: object
      properties:
        id:
          type: string
        business_id:
          anyOf:
          - type: string
          - type: 'null'
        title:
          type: string
        type:
          $ref: '#/components/schemas/EventType'
        starts_at:
          type: string
          format: date-time
        ends_at:
          type: string
          format: date-time
        first_day:
          type: string
          format: date
        last_day:
          type: string
          format: date
        is_all_day:
          type: boolean
        is_cancelled:
          type: boolean
        venue_name:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        photo:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
        version:
          type: integer
        description:
          type: string
        address:
          type: string
        start_date:
          type: string
          format: date
        start_time:
          anyOf:
          - type: string
          - type: 'null'
        end_date:
          type: string
          format: date
        end_time:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - id
      - business_id
      - title
      - type
      - starts_at
      - ends_at
      - first_day
      - last_day
      - is_all_day
      - is_cancelled
      - venue_name
      - lat
      - lng
      - photo
      - version
      - description
      - address
      - start_date
      - start_time
      - end_date
      - end_time
      additionalProperties: false
    ManagedGuide:
      type: object
      properties:
        id:
          type: string
        kind:
          $ref: '#/components/schemas/GuideKind'
        title:
          type: string
        subtitle:
          type: string
        cover:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
        version:
          type: integer
        is_published:
          type: boolean
        body:
          type: string
        items:
          type: array
          items:
            $ref: '#/components/schemas/ManagedGuideEntry'
      required:
      - id
      - kind
      - title
      - subtitle
      - cover
      - version
      - is_published
      - body
      - items
      additionalProperties: false
    ManagedGuideEntry:
      type: object
      properties:
        target_type:
          $ref: '#/components/schemas/TargetType'
        target_id:
          type: string
        note:
          type: string
        target:
          anyOf:
          - $ref: '#/components/schemas/VenueTarget'
          - $ref: '#/components/schemas/PlaceTarget'
          - $ref: '#/components/schemas/EventTarget'
          - $ref: '#/components/schemas/CampaignTarget'
          - $ref: '#/components/schemas/GuideTarget'
          - type: 'null'
      required:
      - target_type
      - target_id
      - note
      - target
      additionalProperties: false
    ManagedGuideSummary:
      type: object
      properties:
        id:
          type: string
        kind:
          $ref: '#/components/schemas/GuideKind'
        title:
          type: string
        subtitle:
          type: string
        cover:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
        version:
          type: integer
        is_published:
          type: boolean
      required:
      - id
      - kind
      - title
      - subtitle
      - cover
      - version
      - is_published
      additionalProperties: false
    ManagedPin:
      type: object
      properties:
        target_type:
          $ref: '#/components/schemas/TargetType'
        target_id:
          type: string
        target:
          anyOf:
          - $ref: '#/components/schemas/VenueTarget'
          - $ref: '#/components/schemas/PlaceTarget'
          - $ref: '#/components/schemas/EventTarget'
          - $ref: '#/components/schemas/CampaignTarget'
          - $ref: '#/components/schemas/GuideTarget'
          - type: 'null'
      required:
      - target_type
      - target_id
      - target
      additionalProperties: false
    ManagedPinList:
      type: object
      properties:
        week_start:
          type: string
          format: date
        version:
          type: integer
        pins:
          type: array
          items:
            $ref: '#/components/schemas/ManagedPin'
      required:
      - week_start
      - version
      - pins
      additionalProperties: false
    ManagedStory:
      type: object
      properties:
        id:
          type: string
        photo:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
        caption:
          type: string
        created_at:
          type: string
          format: date-time
        expires_at:
          type: string
          format: date-time
        version:
          type: integer
        status:
          $ref: '#/components/schemas/StoryStatus'
        needs_moderation:
          type: boolean
      required:
      - id
      - photo
      - caption
      - created_at
      - expires_at
      - version
      - status
      - needs_moderation
      additionalProperties: false
    MapPin:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        category:
          anyOf:
          - $ref: '#/components/schemas/BusinessCategory'
          - $ref: '#/components/schemas/PlaceKind'
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
      required:
      - id
      - name
      - category
      - lat
      - lng
      additionalProperties: false
    MapPins:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MapPin'
      required:
      - results
      additionalProperties: false
    MealHelperSwitchRequest:
      type: object
      properties:
        is_on:
          type: boolean
      required:
      - is_on
    MealOutcome:
      type: string
      enum:
      - suggested
      - drinks_only
      - budget_too_low
      - everything_excluded
      - menu_empty
    MealReason:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/MealReasonCode'
        amount_kurus:
          type: integer
        allergens:
          type: array
          items:
            $ref: '#/components/schemas/Allergen'
        diet:
          $ref: '#/components/schemas/Diet'
        interest:
          $ref: '#/components/schemas/Interest'
      required:
      - code
      additionalProperties: false
    MealReasonCode:
      type: string
      enum:
      - under_budget
      - on_budget
      - avoids_allergens
      - matches_diet
      - matches_interest
      - combo_savings
      - shareable
    MealRequestRequest:
      type: object
      properties:
        budget_kurus:
          type: integer
          maximum: 1000000000
          minimum: 1
        party_size:
          type: integer
          maximum: 20
          minimum: 1
        excluded_allergens:
          type: array
          items:
            enum:
            - gluten
            - crustaceans
            - eggs
            - fish
            - peanuts
            - soy
            - milk
            - tree_nuts
            - celery
            - mustard
            - sesame
            - sulphites
            - lupin
            - molluscs
            type: string
            description: |-
              * `gluten` - Gluten
              * `crustaceans` - Crustaceans
              * `eggs` - Eggs
              * `fish` - Fish
              * `peanuts` - Peanuts
              * `soy` - Soy
              * `milk` - Milk
              * `tree_nuts` - Tree Nuts
              * `celery` - Celery
              * `mustard` - Mustard
              * `sesame` - Sesame
              * `sulphites` - Sulphites
              * `lupin` - Lupin
              * `molluscs` - Molluscs
            x-spec-enum-id: c4abf6f6af9be777
          maxItems: 14
        diets:
          type: array
          items:
            enum:
            - vegetarian
            - vegan
            - pork_free
            type: string
            description: |-
              * `vegetarian` - Vegetarian
              * `vegan` - Vegan
              * `pork_free` - Pork Free
            x-spec-enum-id: cf28b01d0b1a461b
          maxItems: 3
        craving:
          enum:
          - anything
          - filling
          - light
          - sweet
          type: string
          description: |-
            * `anything` - Anything
            * `filling` - Filling
            * `light` - Light
            * `sweet` - Sweet
          x-spec-enum-id: b2af6bab09d174ee
          default: anything
      required:
      - budget_kurus
      - party_size
    MealSuggestion:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/SuggestionKind'
        total_kurus:
          type: integer
        lines:
          type: array
          items:
            $ref: '#/components/schemas/MealSuggestionLine'
        reasons:
          type: array
          items:
            $ref: '#/components/schemas/MealReason'
      required:
      - kind
      - total_kurus
      - lines
      - reasons
      additionalProperties: false
    MealSuggestionLine:
      type: object
      properties:
        id:
          type: string
        is_combo:
          type: boolean
        name:
          type: string
        size_label:
          type: string
        photo:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
        price_kurus:
          type: integer
        quantity:
          type: integer
        allergens:
          anyOf:
          - type: array
            items:
              $ref: '#/components/schemas/Allergen'
          - type: 'null'
        contains_pork:
          type: boolean
      required:
      - id
      - is_combo
      - name
      - size_label
      - photo
      - price_kurus
      - quantity
      - allergens
      - contains_pork
      additionalProperties: false
    MealSuggestions:
      type: object
      properties:
        outcome:
          $ref: '#/components/schemas/MealOutcome'
        suggestions:
          type: array
          items:
            $ref: '#/components/schemas/MealSuggestion'
        lowest_budget_kurus:
          anyOf:
          - type: integer
          - type: 'null'
        lowest_food_budget_kurus:
          anyOf:
          - type: integer
          - type: 'null'
      required:
      - outcome
      - suggestions
      - lowest_budget_kurus
      - lowest_food_budget_kurus
      additionalProperties: false
    MemberCredentialDetail:
      type: object
      properties:
        member_number:
          type: string
        secret:
          type: string
      required:
      - member_number
      - secret
      additionalProperties: false
    MenuItemDetail:
      type: object
      properties:
        id:
          type: string
        version:
          type: integer
        name:
          type: string
        description:
          type: string
        ingredients:
          type: string
        photo:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
        calories:
          anyOf:
          - type: integer
          - type: 'null'
        duration_minutes:
          anyOf:
          - type: integer
          - type: 'null'
        tags:
          type: array
          items:
            $ref: '#/components/schemas/DietTag'
        contains_alcohol:
          type: boolean
        contains_pork:
          type: boolean
        is_active:
          type: boolean
        sizes:
          type: array
          items:
            $ref: '#/components/schemas/MenuSizeDetail'
      required:
      - id
      - version
      - name
      - description
      - ingredients
      - photo
      - calories
      - duration_minutes
      - tags
      - contains_alcohol
      - contains_pork
      - is_active
      - sizes
      additionalProperties: false
    MenuKind:
      type: string
      enum:
      - product
      - service
      - catalog
    MenuOrderRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^[0-9a-z]{16}$
          maxItems: 5000
      required:
      - ids
    MenuOverview:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/MenuKind'
        item_count:
          type: integer
      required:
      - kind
      - item_count
      additionalProperties: false
    MenuSectionDetail:
      type: object
      properties:
        id:
          type: string
        version:
          type: integer
        name:
          type: string
        kind:
          $ref: '#/components/schemas/MenuKind'
        course:
          $ref: '#/components/schemas/Course'
        items:
          type: array
          items:
            $ref: '#/components/schemas/MenuItemDetail'
      required:
      - id
      - version
      - name
      - kind
      - course
      - items
      additionalProperties: false
    MenuSizeDetail:
      type: object
      properties:
        id:
          type: string
        label:
          type: string
        price_kurus:
          type: integer
        allergens:
          anyOf:
          - type: array
            items:
              $ref: '#/components/schemas/Allergen'
          - type: 'null'
        serving_count:
          type: integer
        sold_out:
          type: boolean
      required:
      - id
      - label
      - price_kurus
      - allergens
      - serving_count
      - sold_out
      additionalProperties: false
    MenuSizeRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        label:
          type: string
          maxLength: 40
        price_kurus:
          type: integer
          maximum: 1000000000
          minimum: 0
        allergens:
          type:
          - array
          - 'null'
          items:
            enum:
            - gluten
            - crustaceans
            - eggs
            - fish
            - peanuts
            - soy
            - milk
            - tree_nuts
            - celery
            - mustard
            - sesame
            - sulphites
            - lupin
            - molluscs
            type: string
            description: |-
              * `gluten` - Gluten
              * `crustaceans` - Crustaceans
              * `eggs` - Eggs
              * `fish` - Fish
              * `peanuts` - Peanuts
              * `soy` - Soy
              * `milk` - Milk
              * `tree_nuts` - Tree Nuts
              * `celery` - Celery
              * `mustard` - Mustard
              * `sesame` - Sesame
              * `sulphites` - Sulphites
              * `lupin` - Lupin
              * `molluscs` - Molluscs
            x-spec-enum-id: c4abf6f6af9be777
          maxItems: 14
        serving_count:
          type: integer
          maximum: 50
          minimum: 1
      required:
      - allergens
      - id
      - label
      - price_kurus
      - serving_count
    MenuVenue:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        category:
          $ref: '#/components/schemas/BusinessCategory'
        phone:
          type: string
        messaging_number:
          type: string
        meal_helper_on:
          type: boolean
      required:
      - id
      - name
      - category
      - phone
      - messaging_number
      - meal_helper_on
      additionalProperties: false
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
        solely_owned_ids:
          type: array
          items:
            type: string
        invitations:
          type: array
          items:
            $ref: '#/components/schemas/ReceivedInvitation'
      required:
      - businesses
      - solely_owned_ids
      - invitations
      additionalProperties: false
    NearbyPage:
      type: object
      properties:
        results:
          type: array
          items:
            anyOf:
            - $ref: '#/components/schemas/VenueTarget'
            - $ref: '#/components/schemas/PlaceTarget'
        next_cursor:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - results
      - next_cursor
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
    NewEditorPledgeRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        season_id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        reward:
          type: string
          minLength: 1
          maxLength: 80
        business_id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
      required:
      - business_id
      - reward
      - season_id
    NewPledgeRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        season_id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        reward:
          type: string
          minLength: 1
          maxLength: 80
      required:
      - reward
      - season_id
    NewProgramRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        reward:
          type: string
          minLength: 1
          maxLength: 80
        stamps_needed:
          type: integer
          maximum: 20
          minimum: 3
        id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
      required:
      - name
      - reward
      - stamps_needed
    NewSeasonRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        description:
          type: string
          maxLength: 500
        rules:
          type: string
          maxLength: 4000
        starts_at:
          type: string
          format: date-time
        ends_at:
          type: string
          format: date-time
        questions:
          type: array
          items:
            $ref: '#/components/schemas/QuestionInputRequest'
          maxItems: 5
        id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
      required:
      - description
      - ends_at
      - questions
      - rules
      - starts_at
      - title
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
    Passport:
      type: object
      properties:
        cards:
          type: array
          items:
            $ref: '#/components/schemas/PassportCard'
        vouchers:
          type: array
          items:
            $ref: '#/components/schemas/VoucherDetail'
      required:
      - cards
      - vouchers
      additionalProperties: false
    PassportCard:
      type: object
      properties:
        reward:
          type: string
        stamps_needed:
          type: integer
        stamp_count:
          type: integer
        id:
          type: string
        program_name:
          type: string
        program_status:
          $ref: '#/components/schemas/ProgramStatus'
        status:
          $ref: '#/components/schemas/CardStatus'
        last_stamped_at:
          anyOf:
          - type: string
            format: date-time
          - type: 'null'
        venue:
          $ref: '#/components/schemas/VenueReference'
      required:
      - reward
      - stamps_needed
      - stamp_count
      - id
      - program_name
      - program_status
      - status
      - last_stamped_at
      - venue
      additionalProperties: false
    PassportHistoryEntry:
      type: object
      properties:
        id:
          type: string
        kind:
          $ref: '#/components/schemas/StampEventKind'
        is_undone:
          type: boolean
        created_at:
          type: string
          format: date-time
        reward:
          type: string
        voucher_id:
          anyOf:
          - type: string
          - type: 'null'
        venue:
          $ref: '#/components/schemas/VenueReference'
      required:
      - id
      - kind
      - is_undone
      - created_at
      - reward
      - voucher_id
      - venue
      additionalProperties: false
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
    PaymentRequest:
      type: object
      properties:
        paid_until:
          type: string
          format: date
      required:
      - paid_until
    PdfLink:
      type: object
      properties:
        url:
          type: string
        file_name:
          type: string
        expires_at:
          type: string
          format: date-time
        unprintable_texts:
          type: array
          items:
            type: string
      required:
      - url
      - file_name
      - expires_at
      - unprintable_texts
      additionalProperties: false
    PeriodCounts:
      type: object
      properties:
        total:
          type: integer
        previous_total:
          type: integer
        daily_counts:
          type: array
          items:
            type: integer
      required:
      - total
      - previous_total
      - daily_counts
      additionalProperties: false
    PinListRequest:
      type: object
      properties:
        week_start:
          type: string
          format: date
        base_version:
          type: integer
          maximum: 2147483647
          minimum: 1
        pins:
          type: array
          items:
            $ref: '#/components/schemas/PinRequest'
          maxItems: 5
      required:
      - base_version
      - pins
      - week_start
    PinRequest:
      type: object
      properties:
        target_type:
          enum:
          - venue
          - place
          - event
          - campaign
          - guide
          type: string
          description: |-
            * `venue` - venue
            * `place` - place
            * `event` - event
            * `campaign` - campaign
            * `guide` - guide
          x-spec-enum-id: 2171c1d6ecfc9f27
        target_id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
      required:
      - target_id
      - target_type
    PinSchedule:
      type: object
      properties:
        weeks:
          type: array
          items:
            $ref: '#/components/schemas/ManagedPinList'
        subscriber_count:
          type: integer
      required:
      - weeks
      - subscriber_count
      additionalProperties: false
    PlaceCreateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        kind:
          enum:
          - museum
          - park
          - historic
          type: string
          description: |-
            * `museum` - Museum
            * `park` - Park
            * `historic` - Historic
          x-spec-enum-id: ae754575615b2129
        description:
          type: string
          maxLength: 2000
        visit_info:
          type: string
          maxLength: 1000
        district:
          type: string
          maxLength: 60
        address:
          type: string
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
      - description
      - district
      - kind
      - lat
      - lng
      - name
      - opening_hours
      - photo_ids
      - visit_info
    PlaceDetail:
      type: object
      properties:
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
        id:
          type: string
        name:
          type: string
        kind:
          $ref: '#/components/schemas/PlaceKind'
        cover:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
        version:
          type: integer
        description:
          type: string
        visit_info:
          type: string
        address:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Image'
      required:
      - district
      - lat
      - lng
      - rating_average
      - rating_count
      - opening_hours
      - id
      - name
      - kind
      - cover
      - version
      - description
      - visit_info
      - address
      - photos
      additionalProperties: false
    PlaceKind:
      type: string
      enum:
      - museum
      - park
      - historic
    PlaceSummary:
      type: object
      properties:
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
        id:
          type: string
        name:
          type: string
        kind:
          $ref: '#/components/schemas/PlaceKind'
        cover:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
      required:
      - district
      - lat
      - lng
      - rating_average
      - rating_count
      - opening_hours
      - id
      - name
      - kind
      - cover
      additionalProperties: false
    PlaceTarget:
      type: object
      properties:
        type:
          type: string
          enum:
          - place
        summary:
          $ref: '#/components/schemas/PlaceSummary'
      required:
      - type
      - summary
      additionalProperties: false
    PlaceUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        kind:
          enum:
          - museum
          - park
          - historic
          type: string
          description: |-
            * `museum` - Museum
            * `park` - Park
            * `historic` - Historic
          x-spec-enum-id: ae754575615b2129
        description:
          type: string
          maxLength: 2000
        visit_info:
          type: string
          maxLength: 1000
        district:
          type: string
          maxLength: 60
        address:
          type: string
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
      - description
      - district
      - kind
      - lat
      - lng
      - name
      - opening_hours
      - photo_ids
      - visit_info
    Plan:
      type: string
      enum:
      - free
      - trial
      - paid
    PlanStatus:
      type: object
      properties:
        plan:
          $ref: '#/components/schemas/Plan'
        trial_ends_at:
          anyOf:
          - type: string
            format: date-time
          - type: 'null'
        paid_until:
          anyOf:
          - type: string
            format: date
          - type: 'null'
        days_left:
          anyOf:
          - type: integer
          - type: 'null'
        trial_day_count:
          type: integer
        can_start_trial:
          type: boolean
        campaigns:
          $ref: '#/components/schemas/LimitUsage'
        stamp_programs:
          $ref: '#/components/schemas/LimitUsage'
        latest_upgrade:
          anyOf:
          - $ref: '#/components/schemas/UpgradeState'
          - type: 'null'
      required:
      - plan
      - trial_ends_at
      - paid_until
      - days_left
      - trial_day_count
      - can_start_trial
      - campaigns
      - stamp_programs
      - latest_upgrade
      additionalProperties: false
    PledgeDetail:
      type: object
      properties:
        id:
          type: string
        reward:
          type: string
        venue:
          $ref: '#/components/schemas/VenueReference'
        is_withdrawn:
          type: boolean
        issued_count:
          type: integer
        collected_count:
          type: integer
      required:
      - id
      - reward
      - venue
      - is_withdrawn
      - issued_count
      - collected_count
      additionalProperties: false
    PledgeSeason:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        starts_at:
          type: string
          format: date-time
        ends_at:
          type: string
          format: date-time
        phase:
          type: string
          enum:
          - draft
          - scheduled
          - live
          - ended
        pledges:
          type: array
          items:
            $ref: '#/components/schemas/PledgeDetail'
      required:
      - id
      - title
      - starts_at
      - ends_at
      - phase
      - pledges
      additionalProperties: false
    PledgeSeasonList:
      type: object
      properties:
        venue:
          $ref: '#/components/schemas/VenueReference'
        is_listed:
          type: boolean
        seasons:
          type: array
          items:
            $ref: '#/components/schemas/PledgeSeason'
      required:
      - venue
      - is_listed
      - seasons
      additionalProperties: false
    PriceChange:
      type: object
      properties:
        id:
          type: string
        is_combo:
          type: boolean
        name:
          type: string
        size_label:
          type: string
        old_price_kurus:
          type: integer
        new_price_kurus:
          type: integer
      required:
      - id
      - is_combo
      - name
      - size_label
      - old_price_kurus
      - new_price_kurus
      additionalProperties: false
    ProductSummary:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        kind:
          $ref: '#/components/schemas/MenuKind'
        photo:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
        size_label:
          type: string
        price_kurus:
          type: integer
        venue:
          $ref: '#/components/schemas/VenueSummary'
      required:
      - id
      - name
      - kind
      - photo
      - size_label
      - price_kurus
      - venue
      additionalProperties: false
    ProductTarget:
      type: object
      properties:
        type:
          type: string
          enum:
          - product
        summary:
          $ref: '#/components/schemas/ProductSummary'
      required:
      - type
      - summary
      additionalProperties: false
    ProgramChangesRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        reward:
          type: string
          minLength: 1
          maxLength: 80
        stamps_needed:
          type: integer
          maximum: 20
          minimum: 3
        base_version:
          type: integer
          maximum: 2147483647
          minimum: 1
      required:
      - base_version
      - name
      - reward
      - stamps_needed
    ProgramStatus:
      type: string
      enum:
      - active
      - paused
      - archived
    ProgramStatusChangeRequest:
      type: object
      properties:
        status:
          enum:
          - active
          - paused
          - archived
          type: string
          description: |-
            * `active` - active
            * `paused` - paused
            * `archived` - archived
          x-spec-enum-id: 614178aed0fb7408
      required:
      - status
    PublicMenu:
      type: object
      properties:
        sections:
          type: array
          items:
            $ref: '#/components/schemas/MenuSectionDetail'
        combos:
          type: array
          items:
            $ref: '#/components/schemas/ComboDetail'
        venue:
          $ref: '#/components/schemas/MenuVenue'
        table_label:
          anyOf:
          - type: string
          - type: 'null'
        prices_updated_at:
          anyOf:
          - type: string
            format: date-time
          - type: 'null'
      required:
      - sections
      - combos
      - venue
      - table_label
      - prices_updated_at
      additionalProperties: false
    PublicQuestion:
      type: object
      properties:
        text:
          type: string
        options:
          type: array
          items:
            type: string
      required:
      - text
      - options
      additionalProperties: false
    Question:
      type: object
      properties:
        text:
          type: string
        options:
          type: array
          items:
            type: string
        correct_index:
          type: integer
      required:
      - text
      - options
      - correct_index
      additionalProperties: false
    QuestionInputRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 200
        options:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 80
          maxItems: 4
          minItems: 2
        correct_index:
          type: integer
          minimum: 0
      required:
      - correct_index
      - options
      - text
    Readiness:
      type: object
      properties:
        status:
          type: string
          enum:
          - ready
          - degraded
        is_redis_available:
          type: boolean
        queued_email_count:
          type: integer
        oldest_email_age_seconds:
          type: integer
        pending_broadcast_count:
          type: integer
      required:
      - status
      - is_redis_available
      - queued_email_count
      - oldest_email_age_seconds
      - pending_broadcast_count
      additionalProperties: false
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
    ReportCard:
      type: object
      properties:
        dates:
          type: array
          items:
            type: string
            format: date
        taps:
          type: array
          items:
            $ref: '#/components/schemas/TapCounts'
        visits:
          $ref: '#/components/schemas/CustomerVisits'
        stamps:
          $ref: '#/components/schemas/PeriodCounts'
        collected_rewards:
          $ref: '#/components/schemas/PeriodCounts'
        new_followers:
          $ref: '#/components/schemas/PeriodCounts'
        follower_count:
          type: integer
      required:
      - dates
      - taps
      - visits
      - stamps
      - collected_rewards
      - new_followers
      - follower_count
      additionalProperties: false
    ReportedReview:
      type: object
      properties:
        id:
          type: string
        author:
          $ref: '#/components/schemas/ReviewAuthor'
        stars:
          type: integer
        text:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Image'
        status:
          $ref: '#/components/schemas/ReviewStatus'
        created_at:
          type: string
          format: date-time
        is_edited:
          type: boolean
        reply:
          anyOf:
          - $ref: '#/components/schemas/ReviewReply'
          - type: 'null'
        version:
          type: integer
        target_type:
          type: string
          enum:
          - venue
          - place
        target_id:
          type: string
        target_name:
          type: string
        reasons:
          type: array
          items:
            $ref: '#/components/schemas/ReviewReportReason'
      required:
      - id
      - author
      - stars
      - text
      - photos
      - status
      - created_at
      - is_edited
      - reply
      - version
      - target_type
      - target_id
      - target_name
      - reasons
      additionalProperties: false
    ReportedStory:
      type: object
      properties:
        id:
          type: string
        photo:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
        caption:
          type: string
        created_at:
          type: string
          format: date-time
        expires_at:
          type: string
          format: date-time
        version:
          type: integer
        status:
          $ref: '#/components/schemas/StoryStatus'
        needs_moderation:
          type: boolean
        venue:
          $ref: '#/components/schemas/VenueReference'
        report_reasons:
          type: array
          items:
            $ref: '#/components/schemas/StoryReportReason'
      required:
      - id
      - photo
      - caption
      - created_at
      - expires_at
      - version
      - status
      - needs_moderation
      - venue
      - report_reasons
      additionalProperties: false
    RepricingPreview:
      type: object
      properties:
        menu_revision:
          type: string
        changes:
          type: array
          items:
            $ref: '#/components/schemas/PriceChange'
      required:
      - menu_revision
      - changes
      additionalProperties: false
    RepricingRuleRequest:
      type: object
      properties:
        percent:
          type: number
          format: double
          maximum: 500
          minimum: -90
        step_kurus:
          type: integer
          maximum: 10000
          minimum: 1
        section_ids:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^[0-9a-z]{16}$
          maxItems: 5000
        include_combos:
          type: boolean
      required:
      - include_combos
      - percent
      - section_ids
      - step_kurus
    RepricingSummary:
      type: object
      properties:
        id:
          type: string
        percent:
          type: number
          format: double
        change_count:
          type: integer
        created_at:
          type: string
          format: date-time
      required:
      - id
      - percent
      - change_count
      - created_at
      additionalProperties: false
    RepricingUndoResult:
      type: object
      properties:
        restored_count:
          type: integer
        skipped_count:
          type: integer
      required:
      - restored_count
      - skipped_count
      additionalProperties: false
    ReviewAuthor:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
      required:
      - id
      - name
      additionalProperties: false
    ReviewDecisionRequest:
      type: object
      properties:
        base_version:
          type: integer
          maximum: 2147483647
          minimum: 1
        decision:
          enum:
          - keep
          - remove
          type: string
          description: |-
            * `keep` - keep
            * `remove` - remove
          x-spec-enum-id: e2f8fe7651a8a8e2
        note:
          type: string
          default: ''
          maxLength: 500
      required:
      - base_version
      - decision
    ReviewDetail:
      type: object
      properties:
        id:
          type: string
        author:
          $ref: '#/components/schemas/ReviewAuthor'
        stars:
          type: integer
        text:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Image'
        status:
          $ref: '#/components/schemas/ReviewStatus'
        created_at:
          type: string
          format: date-time
        is_edited:
          type: boolean
        reply:
          anyOf:
          - $ref: '#/components/schemas/ReviewReply'
          - type: 'null'
      required:
      - id
      - author
      - stars
      - text
      - photos
      - status
      - created_at
      - is_edited
      - reply
      additionalProperties: false
    ReviewInputRequest:
      type: object
      properties:
        stars:
          type: integer
          maximum: 5
          minimum: 1
        text:
          type: string
          default: ''
          maxLength: 1000
        photo_ids:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^[0-9a-z]{16}$
          maxItems: 4
      required:
      - stars
    ReviewOverview:
      type: object
      properties:
        star_counts:
          type: array
          items:
            type: integer
        target_name:
          type: string
        can_review:
          type: boolean
        own_review:
          anyOf:
          - $ref: '#/components/schemas/ReviewDetail'
          - type: 'null'
        latest_reviews:
          type: array
          items:
            $ref: '#/components/schemas/ReviewDetail'
      required:
      - star_counts
      - target_name
      - can_review
      - own_review
      - latest_reviews
      additionalProperties: false
    ReviewReply:
      type: object
      properties:
        text:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - text
      - created_at
      additionalProperties: false
    ReviewReplyInputRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - text
    ReviewReportReason:
      type: string
      enum:
      - offensive
      - spam
      - fake
      - personal_data
      - other
    ReviewReportRequest:
      type: object
      properties:
        reason:
          enum:
          - offensive
          - spam
          - fake
          - personal_data
          - other
          type: string
          description: |-
            * `offensive` - Offensive
            * `spam` - Spam
            * `fake` - Fake
            * `personal_data` - Personal Data
            * `other` - Other
          x-spec-enum-id: 473f46a6a59b48bb
      required:
      - reason
    ReviewStatus:
      type: string
      enum:
      - visible
      - hidden
      - approved
      - removed
      - resubmitted
      - withdrawn
    Role:
      type: string
      enum:
      - member
      - admin
    SavedMenuEntry:
      type: object
      properties:
        id:
          type: string
        version:
          type: integer
      required:
      - id
      - version
      additionalProperties: false
    ScannedVoucher:
      type: object
      properties:
        code:
          type: string
        reward:
          type: string
        source:
          $ref: '#/components/schemas/VoucherSource'
        member_name:
          type: string
        created_at:
          type: string
          format: date-time
        collected_at:
          anyOf:
          - type: string
            format: date-time
          - type: 'null'
      required:
      - code
      - reward
      - source
      - member_name
      - created_at
      - collected_at
      additionalProperties: false
    SearchRequest:
      type: object
      description: '`order` and `open_now` apply to the products tab.'
      properties:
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
        q:
          type: string
          maxLength: 100
        tab:
          enum:
          - venues
          - products
          - events
          - campaigns
          - guides
          type: string
          description: |-
            * `venues` - venues
            * `products` - products
            * `events` - events
            * `campaigns` - campaigns
            * `guides` - guides
          x-spec-enum-id: 74ac011ef8535693
        cursor:
          type: string
          minLength: 1
          pattern: ^[0-9]{1,5}$
        order:
          enum:
          - relevance
          - price
          - distance
          type: string
          description: |-
            * `relevance` - relevance
            * `price` - price
            * `distance` - distance
          x-spec-enum-id: e7288560d16fdf96
          default: relevance
        open_now:
          type: boolean
          default: false
        excluded_allergens:
          type: array
          items:
            enum:
            - gluten
            - crustaceans
            - eggs
            - fish
            - peanuts
            - soy
            - milk
            - tree_nuts
            - celery
            - mustard
            - sesame
            - sulphites
            - lupin
            - molluscs
            type: string
            description: |-
              * `gluten` - gluten
              * `crustaceans` - crustaceans
              * `eggs` - eggs
              * `fish` - fish
              * `peanuts` - peanuts
              * `soy` - soy
              * `milk` - milk
              * `tree_nuts` - tree_nuts
              * `celery` - celery
              * `mustard` - mustard
              * `sesame` - sesame
              * `sulphites` - sulphites
              * `lupin` - lupin
              * `molluscs` - molluscs
            x-spec-enum-id: 7cd59641a76b0915
          maxItems: 14
      required:
      - q
    SearchResults:
      type: object
      properties:
        is_typo_corrected:
          type: boolean
        pages:
          type: array
          items:
            $ref: '#/components/schemas/SearchTabPage'
      required:
      - is_typo_corrected
      - pages
      additionalProperties: false
    SearchTab:
      type: string
      enum:
      - venues
      - products
      - events
      - campaigns
      - guides
    SearchTabPage:
      type: object
      properties:
        tab:
          $ref: '#/components/schemas/SearchTab'
        count:
          type: integer
        results:
          type: array
          items:
            anyOf:
            - $ref: '#/components/schemas/VenueTarget'
            - $ref: '#/components/schemas/PlaceTarget'
            - $ref: '#/components/schemas/EventTarget'
            - $ref: '#/components/schemas/CampaignTarget'
            - $ref: '#/components/schemas/GuideTarget'
            - $ref: '#/components/schemas/ProductTarget'
        next_cursor:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - tab
      - count
      - results
      - next_cursor
      additionalProperties: false
    SeasonAnswerCounts:
      type: object
      properties:
        answer_counts:
          type: array
          items:
            type: array
            items:
              type: integer
      required:
      - answer_counts
      additionalProperties: false
    SeasonChangesRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 80
        description:
          type: string
          maxLength: 500
        rules:
          type: string
          maxLength: 4000
        starts_at:
          type: string
          format: date-time
        ends_at:
          type: string
          format: date-time
        questions:
          type: array
          items:
            $ref: '#/components/schemas/QuestionInputRequest'
          maxItems: 5
        base_version:
          type: integer
          maximum: 2147483647
          minimum: 1
      required:
      - base_version
      - description
      - ends_at
      - questions
      - rules
      - starts_at
      - title
    SeasonReference:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        starts_at:
          type: string
          format: date-time
        ends_at:
          type: string
          format: date-time
      required:
      - id
      - title
      - starts_at
      - ends_at
      additionalProperties: false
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
    SetupChecklist:
      type: object
      properties:
        has_photos:
          type: boolean
        has_hours:
          type: boolean
        has_menu:
          type: boolean
        has_table_codes:
          type: boolean
        has_stamp_program:
          type: boolean
        has_campaign:
          type: boolean
        has_team:
          type: boolean
      required:
      - has_photos
      - has_hours
      - has_menu
      - has_table_codes
      - has_stamp_program
      - has_campaign
      - has_team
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
    SoldOutRequest:
      type: object
      properties:
        sold_out:
          type: boolean
      required:
      - sold_out
    StampEventKind:
      type: string
      enum:
      - stamp
      - undo
      - redemption
    StampProgramDetail:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        reward:
          type: string
        stamps_needed:
          type: integer
        version:
          type: integer
        status:
          $ref: '#/components/schemas/ProgramStatus'
        is_primary:
          type: boolean
        open_card_count:
          type: integer
        redeemed_card_count:
          type: integer
      required:
      - id
      - name
      - reward
      - stamps_needed
      - version
      - status
      - is_primary
      - open_card_count
      - redeemed_card_count
      additionalProperties: false
    StampProgramList:
      type: object
      properties:
        venue:
          $ref: '#/components/schemas/VenueReference'
        active_program_limit:
          anyOf:
          - type: integer
          - type: 'null'
        is_owner:
          type: boolean
        programs:
          type: array
          items:
            $ref: '#/components/schemas/StampProgramDetail'
      required:
      - venue
      - active_program_limit
      - is_owner
      - programs
      additionalProperties: false
    StampReceipt:
      type: object
      properties:
        reward:
          type: string
        stamps_needed:
          type: integer
        stamp_count:
          type: integer
        stamp_id:
          type: string
        member_name:
          type: string
        visit_count:
          type: integer
        undo_seconds:
          type: integer
      required:
      - reward
      - stamps_needed
      - stamp_count
      - stamp_id
      - member_name
      - visit_count
      - undo_seconds
      additionalProperties: false
    StampRequest:
      type: object
      properties:
        business_id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        program_id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        member_code:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - business_id
      - member_code
      - program_id
    StoryCreateRequest:
      type: object
      properties:
        caption:
          type: string
          maxLength: 160
        id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        photo_id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
      required:
      - caption
      - photo_id
    StoryDecisionRequest:
      type: object
      properties:
        decision:
          enum:
          - keep
          - remove
          type: string
          description: |-
            * `keep` - keep
            * `remove` - remove
          x-spec-enum-id: e2f8fe7651a8a8e2
        note:
          type: string
          default: ''
          maxLength: 500
      required:
      - decision
    StoryGroup:
      type: object
      properties:
        venue:
          $ref: '#/components/schemas/VenueReference'
        is_followed:
          type: boolean
        stories:
          type: array
          items:
            $ref: '#/components/schemas/StorySummary'
      required:
      - venue
      - is_followed
      - stories
      additionalProperties: false
    StoryGroups:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StoryGroup'
      required:
      - results
      additionalProperties: false
    StoryReportReason:
      type: string
      enum:
      - offensive
      - misleading
      - spam
      - other
    StoryReportRequest:
      type: object
      properties:
        reason:
          enum:
          - offensive
          - misleading
          - spam
          - other
          type: string
          description: |-
            * `offensive` - Offensive
            * `misleading` - Misleading
            * `spam` - Spam
            * `other` - Other
          x-spec-enum-id: 0115acd2f76ca600
      required:
      - reason
    StoryStatus:
      type: string
      enum:
      - visible
      - hidden
      - approved
      - removed
    StorySummary:
      type: object
      properties:
        id:
          type: string
        photo:
          anyOf:
          - $ref: '#/components/schemas/Image'
          - type: 'null'
        caption:
          type: string
        created_at:
          type: string
          format: date-time
        expires_at:
          type: string
          format: date-time
      required:
      - id
      - photo
      - caption
      - created_at
      - expires_at
      additionalProperties: false
    StoryUpdateRequest:
      type: object
      properties:
        caption:
          type: string
          maxLength: 160
        base_version:
          type: integer
          maximum: 2147483647
          minimum: 1
      required:
      - base_version
      - caption
    SuggestionKind:
      type: string
      enum:
      - best_match
      - low_price
      - house_combo
      - alternative
    TableCodeBatchRequest:
      type: object
      properties:
        table_labels:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 200
          minItems: 1
      required:
      - table_labels
    TableCodeDetail:
      type: object
      properties:
        id:
          type: string
        version:
          type: integer
        code:
          type: string
        table_label:
          type: string
        url:
          type: string
        is_archived:
          type: boolean
      required:
      - id
      - version
      - code
      - table_label
      - url
      - is_archived
      additionalProperties: false
    TableCodeList:
      type: object
      properties:
        tables:
          type: array
          items:
            $ref: '#/components/schemas/TableCodeDetail'
      required:
      - tables
      additionalProperties: false
    TableCodeUpdateRequest:
      type: object
      properties:
        base_version:
          type: integer
          maximum: 2147483647
          minimum: 1
        table_label:
          type: string
          minLength: 1
          maxLength: 40
        is_archived:
          type: boolean
      required:
      - base_version
      - is_archived
      - table_label
    TapBatchRequest:
      type: object
      properties:
        taps:
          type: array
          items:
            $ref: '#/components/schemas/TapRequest'
          maxItems: 50
      required:
      - taps
    TapCounts:
      type: object
      properties:
        total:
          type: integer
        previous_total:
          type: integer
        daily_counts:
          type: array
          items:
            type: integer
        metric:
          $ref: '#/components/schemas/TapMetric'
        today_count:
          type: integer
      required:
      - total
      - previous_total
      - daily_counts
      - metric
      - today_count
      additionalProperties: false
    TapMetric:
      type: string
      enum:
      - profile_view
      - menu_open
      - directions
      - call
      - ask
    TapRequest:
      type: object
      properties:
        venue_id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        metric:
          enum:
          - profile_view
          - menu_open
          - directions
          - call
          - ask
          type: string
          description: |-
            * `profile_view` - Profile View
            * `menu_open` - Menu Open
            * `directions` - Directions
            * `call` - Call
            * `ask` - Ask
          x-spec-enum-id: 48e57f8c3a281f88
        occurred_at:
          type: string
          format: date-time
      required:
      - metric
      - occurred_at
      - venue_id
    TargetType:
      type: string
      enum:
      - venue
      - place
      - event
      - campaign
      - guide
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
    TodayFigures:
      type: object
      properties:
        stamp_count:
          type: integer
        collected_reward_count:
          type: integer
        new_follower_count:
          type: integer
        tap_counts:
          type: object
          additionalProperties:
            type: integer
      required:
      - stamp_count
      - collected_reward_count
      - new_follower_count
      - tap_counts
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
    UpdateComboRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        price_kurus:
          type: integer
          maximum: 1000000000
          minimum: 0
        serving_count:
          type: integer
          maximum: 50
          minimum: 1
        lines:
          type: array
          items:
            $ref: '#/components/schemas/ComboLineRequest'
          maxItems: 20
          minItems: 1
        base_version:
          type: integer
          maximum: 2147483647
          minimum: 1
      required:
      - base_version
      - lines
      - name
      - price_kurus
      - serving_count
    UpdateMenuItemRequest:
      type: object
      properties:
        section_id:
          type: string
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        name:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          maxLength: 500
        ingredients:
          type: string
          maxLength: 500
        photo_id:
          type:
          - string
          - 'null'
          minLength: 1
          pattern: ^[0-9a-z]{16}$
        calories:
          type:
          - integer
          - 'null'
          maximum: 20000
          minimum: 0
        duration_minutes:
          type:
          - integer
          - 'null'
          maximum: 1440
          minimum: 1
        tags:
          type: array
          items:
            enum:
            - vegetarian
            - vegan
            - spicy
            - sugar_free
            - local
            type: string
            description: |-
              * `vegetarian` - Vegetarian
              * `vegan` - Vegan
              * `spicy` - Spicy
              * `sugar_free` - Sugar Free
              * `local` - Local
            x-spec-enum-id: f59416445dae701b
          maxItems: 5
        contains_alcohol:
          type: boolean
        contains_pork:
          type: boolean
        is_active:
          type: boolean
        sizes:
          type: array
          items:
            $ref: '#/components/schemas/MenuSizeRequest'
          maxItems: 50
          minItems: 1
        base_version:
          type: integer
          maximum: 2147483647
          minimum: 1
      required:
      - base_version
      - calories
      - contains_alcohol
      - contains_pork
      - description
      - duration_minutes
      - ingredients
      - is_active
      - name
      - photo_id
      - section_id
      - sizes
      - tags
    UpdateMenuSectionRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        kind:
          enum:
          - product
          - service
          - catalog
          type: string
          description: |-
            * `product` - Product
            * `service` - Service
            * `catalog` - Catalog
          x-spec-enum-id: 96cc32667755ce27
        course:
          enum:
          - main
          - snack
          - drink
          - dessert
          - other
          type: string
          description: |-
            * `main` - Main
            * `snack` - Snack
            * `drink` - Drink
            * `dessert` - Dessert
            * `other` - Other
          x-spec-enum-id: cae7ada0a6e5de00
        base_version:
          type: integer
          maximum: 2147483647
          minimum: 1
      required:
      - base_version
      - course
      - kind
      - name
    UpgradeNoteRequest:
      type: object
      properties:
        note:
          type: string
          maxLength: 500
      required:
      - note
    UpgradeState:
      type: object
      properties:
        id:
          type: string
        status:
          $ref: '#/components/schemas/UpgradeStatus'
        note:
          type: string
        decline_reason:
          type: string
        paid_until:
          anyOf:
          - type: string
            format: date
          - type: 'null'
        created_at:
          type: string
          format: date-time
      required:
      - id
      - status
      - note
      - decline_reason
      - paid_until
      - created_at
      additionalProperties: false
    UpgradeStatus:
      type: string
      enum:
      - pending
      - confirmed
      - declined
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
    VenueDetail:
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
        menus:
          type: array
          items:
            $ref: '#/components/schemas/MenuOverview'
        stamp_offers:
          type: array
          items:
            $ref: '#/components/schemas/VenueStampOffer'
        campaigns:
          type: array
          items:
            $ref: '#/components/schemas/CampaignSummary'
        events:
          type: array
          items:
            $ref: '#/components/schemas/EventSummary'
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
      - menus
      - stamp_offers
      - campaigns
      - events
      additionalProperties: false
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
    VenueStampOffer:
      type: object
      properties:
        reward:
          type: string
        stamps_needed:
          type: integer
        stamp_count:
          type: integer
        program_id:
          type: string
        program_name:
          type: string
      required:
      - reward
      - stamps_needed
      - stamp_count
      - program_id
      - program_name
      additionalProperties: false
    VenueSummary:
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
      additionalProperties: false
    VenueTarget:
      type: object
      properties:
        type:
          type: string
          enum:
          - venue
        summary:
          $ref: '#/components/schemas/VenueSummary'
      required:
      - type
      - summary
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
    VisitFrequency:
      type: object
      properties:
        min_visits:
          type: integer
        max_visits:
          anyOf:
          - type: integer
          - type: 'null'
        customer_count:
          type: integer
      required:
      - min_visits
      - max_visits
      - customer_count
      additionalProperties: false
    VoucherCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - code
    VoucherDetail:
      type: object
      properties:
        id:
          type: string
        code:
          type: string
        reward:
          type: string
        source:
          $ref: '#/components/schemas/VoucherSource'
        venue:
          $ref: '#/components/schemas/VenueReference'
        created_at:
          type: string
          format: date-time
        collected_at:
          anyOf:
          - type: string
            format: date-time
          - type: 'null'
      required:
      - id
      - code
      - reward
      - source
      - venue
      - created_at
      - collected_at
      additionalProperties: false
    VoucherSource:
      type: string
      enum:
      - stamp_card
      - contest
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
    WeeklyPick:
      type: object
      properties:
        is_pinned:
          type: boolean
        interest:
          anyOf:
          - $ref: '#/components/schemas/Interest'
          - type: 'null'
        target:
          anyOf:
          - $ref: '#/components/schemas/VenueTarget'
          - $ref: '#/components/schemas/PlaceTarget'
          - $ref: '#/components/schemas/EventTarget'
          - $ref: '#/components/schemas/CampaignTarget'
          - $ref: '#/components/schemas/GuideTarget'
      required:
      - is_pinned
      - interest
      - target
      additionalProperties: false
    WeeklyPicks:
      type: object
      properties:
        week_start:
          type: string
          format: date
        picks:
          type: array
          items:
            $ref: '#/components/schemas/WeeklyPick'
      required:
      - week_start
      - picks
      additionalProperties: false
  securitySchemes:
    bearer:
      type: http
      scheme: bearer
      bearerFormat: JWT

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
    ComboDetail:
      type: object
      properties:
        id:
          type: string
        version:
          type: integer
        name:
          type: string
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
        photo_url:
          anyOf:
          - type: string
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
      required:
      - id
      - is_combo
      - name
      - size_label
      - photo_url
      - price_kurus
      - quantity
      - allergens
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
    SoldOutRequest:
      type: object
      properties:
        sold_out:
          type: boolean
      required:
      - sold_out
    SuggestionKind:
      type: string
      enum:
      - best_match
      - low_price
      - house_combo
      - alternative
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

openapi: 3.0.3
info:
  title: Trigpoint API
  version: 1.0.0
  description: Geocoding, weather and device logs for the Trigpoint app.
paths:
  /auth/token:
    post:
      operationId: createToken
      description: Exchanges a staff account's credentials for a 30-minute token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CredentialsRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Token'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input. `detail` names the field.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Missing or invalid credentials.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is too large.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is not JSON.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Throttled. `Retry-After` gives the seconds to wait.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The database or an upstream is unavailable.
  /devices:
    post:
      operationId: registerDevice
      description: Issue a pairing code, which is the only credential of the device's
        log.
      tags:
      - devices
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Throttled. `Retry-After` gives the seconds to wait.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The database or an upstream is unavailable.
  /devices/{code}:
    delete:
      operationId: deleteDevice
      description: Erase the code and its fixes, and close its streams.
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - devices
      responses:
        '204':
          description: No response body
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Not found.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Throttled. `Retry-After` gives the seconds to wait.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The database or an upstream is unavailable.
  /devices/{code}/email:
    post:
      operationId: mailDeviceCode
      description: Mail the code in a fixed text. The address is not kept.
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeMailRequest'
        required: true
      responses:
        '202':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input. `detail` names the field.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Not found.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is too large.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is not JSON.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Throttled. `Retry-After` gives the seconds to wait.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The database or an upstream is unavailable.
  /devices/{code}/fixes:
    get:
      operationId: listDeviceFixes
      description: |-
        List the latest 200 fixes, newest first.

        The WebSocket `/devices/{code}/fixes/stream` sends later fixes in the same format.
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      - in: query
        name: recordedAfter
        schema:
          type: string
          format: date-time
        description: Only fixes after this time.
      tags:
      - devices
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DeviceFix'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input. `detail` names the field.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Not found.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Throttled. `Retry-After` gives the seconds to wait.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The database or an upstream is unavailable.
    post:
      operationId: uploadDeviceFixes
      description: Store up to 200 fixes, all or none. Repeating an upload changes
        nothing.
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              type: array
              items:
                $ref: '#/components/schemas/UploadedFixRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input. `detail` names the field.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Not found.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is too large.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The request body is not JSON.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Throttled. `Retry-After` gives the seconds to wait.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The database or an upstream is unavailable.
  /geocode/reverse:
    get:
      operationId: reverseGeocode
      description: 'Finds the address or town at a position: at most one result.'
      parameters:
      - in: query
        name: countryCode
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z]{2}$
      - in: query
        name: lang
        schema:
          type: string
          minLength: 1
          default: en
          maxLength: 35
          pattern: ^[A-Za-z]{2,3}([-_][A-Za-z0-9]{1,8})*$
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - geocode
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReverseGeocodeResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input. `detail` names the field.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Throttled. `Retry-After` gives the seconds to wait.
        '451':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Not available in the requested country.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The database or an upstream is unavailable.
  /geocode/search:
    get:
      operationId: searchGeocode
      description: Finds addresses, landmarks and towns by name, best match first.
      parameters:
      - in: query
        name: countryCode
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z]{2}$
      - in: query
        name: lang
        schema:
          type: string
          minLength: 1
          default: en
          maxLength: 35
          pattern: ^[A-Za-z]{2,3}([-_][A-Za-z0-9]{1,8})*$
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        description: With `lon`, ranks nearby results first.
      - in: query
        name: lon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: text
        schema:
          type: string
          minLength: 1
          maxLength: 200
        required: true
      tags:
      - geocode
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GeocodeResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Invalid input. `detail` names the field.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Throttled. `Retry-After` gives the seconds to wait.
        '451':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Not available in the requested country.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The database or an upstream is unavailable.
  /health:
    get:
      operationId: getHealth
      description: Answers 200 when the database answers.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Throttled. `Retry-After` gives the seconds to wait.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The database or an upstream is unavailable.
  /operations/upstreams:
    get:
      operationId: listUpstreams
      description: Lists each geocoder, forecast source and alert feed with its latest
        outcomes.
      tags:
      - operations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/UpstreamStatus'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Missing or invalid credentials.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The account is not permitted.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Throttled. `Retry-After` gives the seconds to wait.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The database or an upstream is unavailable.
components:
  schemas:
    CodeMailRequest:
      type: object
      properties:
        address:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - address
    CredentialsRequest:
      type: object
      properties:
        username:
          type: string
          minLength: 1
          maxLength: 150
        password:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - password
      - username
    Device:
      type: object
      properties:
        code:
          type: string
      required:
      - code
    DeviceFix:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accM:
          type: number
          format: double
          minimum: 0
        batteryPct:
          type: integer
          maximum: 100
          minimum: 0
          nullable: true
        time:
          type: string
          format: date-time
      required:
      - accM
      - batteryPct
      - lat
      - lon
      - time
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
      required:
      - code
      - detail
    GeocodeResponse:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/GeocodeResult'
        precision:
          allOf:
          - $ref: '#/components/schemas/PrecisionEnum'
          description: '`town` when the answer holds no street-level data.'
        isDegraded:
          type: boolean
          description: A configured source failed, so a retry may give a better answer.
        attribution:
          type: string
      required:
      - attribution
      - isDegraded
      - precision
      - results
    GeocodeResult:
      type: object
      properties:
        name:
          type: string
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        address:
          type: string
          description: Locates `name` without repeating it.
      required:
      - address
      - lat
      - lon
      - name
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    KindEnum:
      enum:
      - geocoder
      - forecast
      - airQuality
      - alertFeed
      type: string
    PrecisionEnum:
      enum:
      - address
      - town
      type: string
    ReverseGeocodeResponse:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/GeocodeResult'
        precision:
          allOf:
          - $ref: '#/components/schemas/PrecisionEnum'
          description: '`town` when the answer holds no street-level data.'
        isDegraded:
          type: boolean
          description: A configured source failed, so a retry may give a better answer.
        attribution:
          type: string
        countryCode:
          type: string
          nullable: true
      required:
      - attribution
      - countryCode
      - isDegraded
      - precision
      - results
    Token:
      type: object
      properties:
        access:
          type: string
          description: 'Send as `Authorization: Bearer <access>`.'
      required:
      - access
    UploadedFixRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accM:
          type: number
          format: double
          minimum: 0
        batteryPct:
          type: integer
          maximum: 100
          minimum: 0
          nullable: true
        time:
          type: string
          format: date-time
          description: Identifies the fix. A time in the future is listed as the time
            of its upload.
      required:
      - accM
      - batteryPct
      - lat
      - lon
      - time
    UpstreamStatus:
      type: object
      properties:
        name:
          type: string
        kind:
          $ref: '#/components/schemas/KindEnum'
        isConfigured:
          type: boolean
        lastSuccessAt:
          type: string
          format: date-time
          nullable: true
        lastErrorAt:
          type: string
          format: date-time
          nullable: true
        lastError:
          type: string
          nullable: true
        unmatchedAlertCount:
          type: integer
          nullable: true
          description: Alerts of a feed whose area has no known shape.
      required:
      - isConfigured
      - kind
      - lastError
      - lastErrorAt
      - lastSuccessAt
      - name
      - unmatchedAlertCount
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT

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
  /weather:
    get:
      operationId: getWeather
      description: Gives the forecast, the air quality and the alerts at a position.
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
      - weather
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Weather'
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
  /weather/alerts:
    get:
      operationId: getWeatherAlerts
      description: Gives the current and upcoming alerts at a position, the most severe
        first.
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
      - weather
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertReport'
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
  /weather/layers:
    get:
      operationId: getWeatherLayers
      description: Gives the URL template and the legend of each map overlay, for
        the current hour.
      parameters:
      - in: query
        name: countryCode
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z]{2}$
      tags:
      - weather
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WeatherLayers'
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
  /weather/tiles/{hour}/{layer}/{z}/{x}/{y}.png:
    get:
      operationId: getWeatherTile
      description: Gives a translucent overlay tile. Areas without data are striped.
      parameters:
      - in: path
        name: hour
        schema:
          type: integer
        required: true
      - in: path
        name: layer
        schema:
          type: string
          enum:
          - precipitation
          - temperature
        required: true
      - in: path
        name: x
        schema:
          type: integer
        required: true
      - in: path
        name: y
        schema:
          type: integer
        required: true
      - in: path
        name: z
        schema:
          type: integer
        required: true
      tags:
      - weather
      responses:
        '200':
          content:
            image/png:
              schema:
                type: string
                format: binary
          description: ''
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
components:
  schemas:
    AlertReport:
      type: object
      properties:
        alerts:
          type: array
          items:
            $ref: '#/components/schemas/WeatherAlert'
        alertStatus:
          allOf:
          - $ref: '#/components/schemas/AlertStatusEnum'
          description: An empty `alerts` means that there is no alert only when this
            is `ok`.
      required:
      - alertStatus
      - alerts
    AlertStatusEnum:
      enum:
      - ok
      - incomplete
      - failing
      - notCovered
      type: string
    AqiScaleEnum:
      enum:
      - european
      - us
      type: string
    Attribution:
      type: object
      properties:
        text:
          type: string
        url:
          type: string
          format: uri
      required:
      - text
      - url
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
    CurrentConditions:
      type: object
      properties:
        tempC:
          type: number
          format: double
          nullable: true
        feelsC:
          type: number
          format: double
          nullable: true
        humidity:
          type: number
          format: double
          nullable: true
          description: Relative humidity in percent.
        pressureHpa:
          type: number
          format: double
          nullable: true
          description: At mean sea level.
        windMs:
          type: number
          format: double
          nullable: true
        windDeg:
          type: number
          format: double
          nullable: true
          description: The direction that the wind comes from.
        code:
          type: integer
          nullable: true
          description: A WMO weather code.
        isDay:
          type: boolean
          nullable: true
      required:
      - code
      - feelsC
      - humidity
      - isDay
      - pressureHpa
      - tempC
      - windDeg
      - windMs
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
    ForecastDay:
      type: object
      properties:
        date:
          type: string
          format: date
          description: The date at the forecast's position.
        minC:
          type: number
          format: double
          nullable: true
        maxC:
          type: number
          format: double
          nullable: true
        code:
          type: integer
          nullable: true
        precipProb:
          type: number
          format: double
          nullable: true
      required:
      - code
      - date
      - maxC
      - minC
      - precipProb
    ForecastHour:
      type: object
      properties:
        time:
          type: string
          format: date-time
        tempC:
          type: number
          format: double
          nullable: true
        precipMm:
          type: number
          format: double
          nullable: true
          description: For the hour that starts at `time`.
        precipProb:
          type: number
          format: double
          nullable: true
          description: In percent, for the hour that starts at `time`.
        code:
          type: integer
          nullable: true
        isDay:
          type: boolean
          nullable: true
      required:
      - code
      - isDay
      - precipMm
      - precipProb
      - tempC
      - time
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
    IdEnum:
      enum:
      - precipitation
      - temperature
      type: string
    KindEnum:
      enum:
      - geocoder
      - forecast
      - airQuality
      - alertFeed
      type: string
    LegendStop:
      type: object
      properties:
        value:
          type: number
          format: double
          description: In mm per hour or °C.
        color:
          type: string
      required:
      - color
      - value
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
    SeverityEnum:
      enum:
      - extreme
      - severe
      - moderate
      - minor
      - unknown
      type: string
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
    Weather:
      type: object
      properties:
        alerts:
          type: array
          items:
            $ref: '#/components/schemas/WeatherAlert'
        alertStatus:
          allOf:
          - $ref: '#/components/schemas/AlertStatusEnum'
          description: An empty `alerts` means that there is no alert only when this
            is `ok`.
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        fetchedAt:
          type: string
          format: date-time
          description: When the upstream gave the forecast.
        townName:
          type: string
          nullable: true
        timeZone:
          type: string
        utcOffsetS:
          type: integer
        current:
          $ref: '#/components/schemas/CurrentConditions'
        hourly:
          type: array
          items:
            $ref: '#/components/schemas/ForecastHour'
        daily:
          type: array
          items:
            $ref: '#/components/schemas/ForecastDay'
        aqi:
          type: integer
          nullable: true
        aqiScale:
          $ref: '#/components/schemas/AqiScaleEnum'
        uv:
          type: number
          format: double
          nullable: true
        attributions:
          type: array
          items:
            $ref: '#/components/schemas/Attribution'
      required:
      - alertStatus
      - alerts
      - aqi
      - aqiScale
      - attributions
      - current
      - daily
      - fetchedAt
      - hourly
      - lat
      - lon
      - timeZone
      - townName
      - utcOffsetS
      - uv
    WeatherAlert:
      type: object
      properties:
        id:
          type: string
          description: Stays the same when the issuer updates the alert.
        event:
          type: string
        severity:
          $ref: '#/components/schemas/SeverityEnum'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
          nullable: true
        headline:
          type: string
        text:
          type: string
        instruction:
          type: string
        area:
          type: string
        sender:
          type: string
      required:
      - area
      - end
      - event
      - headline
      - id
      - instruction
      - sender
      - severity
      - start
      - text
    WeatherLayer:
      type: object
      properties:
        id:
          $ref: '#/components/schemas/IdEnum'
        urlTemplate:
          type: string
        maxZoom:
          type: integer
        isContinuous:
          type: boolean
          description: True when colours blend between the stops. Otherwise each stop
            starts a band.
        legend:
          type: array
          items:
            $ref: '#/components/schemas/LegendStop'
      required:
      - id
      - isContinuous
      - legend
      - maxZoom
      - urlTemplate
    WeatherLayers:
      type: object
      properties:
        validAt:
          type: string
          format: date-time
          description: The start of the hour that the tiles show.
        layers:
          type: array
          items:
            $ref: '#/components/schemas/WeatherLayer'
        attribution:
          type: string
      required:
      - attribution
      - layers
      - validAt
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT

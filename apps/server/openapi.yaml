openapi: 3.0.3
info:
  title: Dramworth API
  version: 1.0.0
  description: Identifies a whisky bottle and returns its market prices.
paths:
  /identify:
    post:
      operationId: identifyBottle
      description: Returns up to five bottlings for a label photo or a typed name,
        best first.
      tags:
      - identify
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/IdentifyRequest'
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IdentifyResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '408':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '411':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /valuation:
    get:
      operationId: getValuation
      description: Returns a bottling's market prices, in minor units of the requested
        currency.
      parameters:
      - in: query
        name: catalogId
        schema:
          type: string
          minLength: 1
          maxLength: 500
        required: true
      - in: query
        name: currency
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z]{3}$
        description: 'ISO 4217 code: EUR or a currency that the ECB currently publishes.'
        required: true
      tags:
      - valuation
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Valuation'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: catalogId or currency is missing or invalid.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: No bottling has this catalogId.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The rate limit is exceeded; see Retry-After.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The database or exchange rates are unavailable.
components:
  schemas:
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
    ExchangeRates:
      type: object
      properties:
        date:
          type: string
          format: date
        unitsPerEuro:
          type: object
          additionalProperties:
            type: number
            format: double
      required:
      - date
      - unitsPerEuro
    IdentifyRequest:
      type: object
      properties:
        photo:
          type: string
          format: binary
          description: A JPEG of at most 5 MB and 25 megapixels.
        query:
          type: string
          minLength: 1
          description: A typed name, in place of `photo`.
          maxLength: 200
    IdentifyResult:
      type: object
      properties:
        matches:
          type: array
          items:
            $ref: '#/components/schemas/Match'
      required:
      - matches
    Match:
      type: object
      properties:
        distillery:
          type: string
        expression:
          type: string
        ageYears:
          type: integer
          nullable: true
        bottling:
          type: string
          nullable: true
        region:
          type: string
          nullable: true
        cask:
          type: string
          nullable: true
        abv:
          type: number
          format: double
          nullable: true
        bottler:
          type: string
          nullable: true
        vintage:
          type: integer
          nullable: true
        volumeMl:
          type: integer
          nullable: true
        catalogId:
          type: string
          nullable: true
        confidence:
          type: number
          format: double
          maximum: 1
          minimum: 0
        matchedDetails:
          type: array
          items:
            type: string
      required:
      - abv
      - ageYears
      - bottler
      - bottling
      - cask
      - catalogId
      - confidence
      - distillery
      - expression
      - matchedDetails
      - region
      - vintage
      - volumeMl
    PricePoint:
      type: object
      properties:
        month:
          type: string
          description: YYYY-MM
        median:
          type: integer
        count:
          type: integer
      required:
      - count
      - median
      - month
    RetailSource:
      type: object
      properties:
        name:
          type: string
        market:
          type: string
          description: ISO 3166 code, such as GB or CA-BC.
        date:
          type: string
          format: date
        includesTax:
          type: boolean
      required:
      - date
      - includesTax
      - market
      - name
    Sale:
      type: object
      properties:
        soldAt:
          type: string
          format: date
        hammer:
          type: integer
        auctionHouse:
          type: string
        url:
          type: string
          format: uri
          nullable: true
      required:
      - auctionHouse
      - hammer
      - soldAt
      - url
    Valuation:
      type: object
      properties:
        sales:
          type: array
          items:
            $ref: '#/components/schemas/Sale'
        retail:
          type: integer
          nullable: true
        retailSource:
          allOf:
          - $ref: '#/components/schemas/RetailSource'
          nullable: true
        listingsUrl:
          type: string
          format: uri
          nullable: true
        history:
          type: array
          items:
            $ref: '#/components/schemas/PricePoint'
        historySourceNames:
          type: array
          items:
            type: string
          description: The auction houses behind `history`, the one with the most
            sales first.
        currency:
          type: string
        volumeMl:
          type: integer
        exchangeRates:
          $ref: '#/components/schemas/ExchangeRates'
      required:
      - currency
      - exchangeRates
      - history
      - historySourceNames
      - listingsUrl
      - retail
      - retailSource
      - sales
      - volumeMl

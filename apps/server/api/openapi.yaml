openapi: 3.0.3
info:
  title: Sıram catalogue API
  version: 1.0.0
  description: >-
    Read-only access to the published YKS catalogue. Requests carry no user data.
    Clients must ignore fields that they do not know.
paths:
  /catalogue/version:
    get:
      operationId: getCatalogueVersion
      summary: The newest published version
      responses:
        "200":
          description: The version that `/catalogue` serves.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/VersionInfo" }
        "503": { $ref: "#/components/responses/Unavailable" }
  /catalogue:
    get:
      operationId: getCatalogue
      summary: One version of the catalogue, as one document
      parameters:
        - name: version
          in: query
          required: true
          schema: { $ref: "#/components/schemas/CatalogueVersion" }
      responses:
        "200":
          description: The document, gzipped when the request accepts gzip. A version never changes.
          headers:
            ETag: { required: true, schema: { type: string } }
            Vary: { required: true, schema: { type: string } }
            Cache-Control: { required: true, schema: { type: string } }
          content:
            application/json:
              schema: { $ref: "#/components/schemas/CatalogueDocument" }
        "304":
          description: "`If-None-Match` matches the document's `ETag`."
        "400":
          description: "`version` is missing or malformed."
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
        "404":
          description: "`version` is not served."
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Error" }
  /healthz:
    get:
      operationId: getLiveness
      summary: Liveness probe
      responses:
        "200":
          description: The process is running.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Health" }
  /readyz:
    get:
      operationId: getReadiness
      summary: Readiness probe
      responses:
        "200":
          description: A document is loaded.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Health" }
        "503": { $ref: "#/components/responses/Unavailable" }
components:
  responses:
    Unavailable:
      description: No catalogue is loaded.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
  schemas:
    Error:
      type: object
      required: [error]
      properties:
        error: { type: string }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    CatalogueVersion:
      type: string
      description: Compared by numeric segments, so `2025.10` is newer than `2025.9`.
      pattern: '^\d{1,9}(\.\d{1,9}){0,3}$'
      example: "2026.1"
    VersionInfo:
      type: object
      required: [catalogueVersion, dataYear]
      properties:
        catalogueVersion: { $ref: "#/components/schemas/CatalogueVersion" }
        dataYear: { type: integer }
    CatalogueDocument:
      type: object
      required:
        [
          universities,
          departments,
          programmes,
          conditions,
          subjects,
          coefficients,
          rankTables,
          examConfig,
        ]
      properties:
        universities:
          type: array
          description: In Turkish alphabetical order.
          items: { $ref: "#/components/schemas/University" }
        departments:
          type: array
          description: In Turkish alphabetical order.
          items: { $ref: "#/components/schemas/Department" }
        programmes:
          type: array
          description: Ordered by code.
          items: { $ref: "#/components/schemas/Programme" }
        conditions:
          type: array
          description: May be empty, or lack a code that a programme names.
          items: { $ref: "#/components/schemas/Condition" }
        subjects:
          type: array
          description: In the order of the exam paper.
          items: { $ref: "#/components/schemas/Subject" }
        coefficients:
          type: array
          description: Up to four years ending at `dataYear`, newest first. `dataYear` has every score type.
          items: { $ref: "#/components/schemas/Coefficients" }
        rankTables:
          type: array
          description: Up to four years ending at `dataYear`, newest first. `dataYear` has every score type.
          items: { $ref: "#/components/schemas/RankTable" }
        examConfig: { $ref: "#/components/schemas/ExamConfig" }
    ScoreType:
      type: string
      enum: [SAY, EA, SOZ, DIL, TYT]
    UniversityKind:
      type: string
      enum: [state, foundation, trnc, abroad]
    Tuition:
      type: string
      description: >-
        `free` is a state programme without a fee, `full` the full fee, `pNN` an NN% discount,
        and `scholarship` a full scholarship.
      enum: [free, full, p25, p50, p75, scholarship]
    EducationType:
      type: string
      enum: [formal, evening, open, distance]
    Restriction:
      type: string
      enum:
        - turkish_nationals
        - trnc_nationals
        - women_only
        - men_only
        - defence_ministry
        - interior_ministry
        - german_language_schools
        - mtok
    Session:
      type: string
      enum: [TYT, AYT, YDT]
    University:
      type: object
      required: [code, name, kind, city]
      properties:
        code: { type: string }
        name: { type: string }
        kind: { $ref: "#/components/schemas/UniversityKind" }
        city: { type: string }
        aliases: { type: array, items: { type: string } }
    Department:
      type: object
      required: [name]
      properties:
        name: { type: string }
        englishName: { type: string }
        aliases: { type: array, items: { type: string } }
    Programme:
      type: object
      required:
        [
          code,
          universityCode,
          name,
          faculty,
          scoreType,
          tuition,
          history,
          department,
          city,
          educationType,
        ]
      properties:
        code: { type: string }
        universityCode: { type: string }
        name: { type: string }
        faculty: { type: string, nullable: true }
        scoreType: { $ref: "#/components/schemas/ScoreType" }
        tuition:
          description: Null when unknown.
          nullable: true
          allOf: [{ $ref: "#/components/schemas/Tuition" }]
        history:
          type: array
          description: Up to four years ending at `dataYear`, newest first. Empty for a new programme.
          items: { $ref: "#/components/schemas/ProgrammeYear" }
        department: { type: string, description: The `name` of a department. }
        city: { type: string, description: The city of the campus. }
        educationType: { $ref: "#/components/schemas/EducationType" }
        language: { type: string, description: "In Turkish, as ÖSYM writes it." }
        durationYears: { type: integer }
        minRankRequirement:
          { type: integer, description: The worst rank that may list the programme. }
        restrictions: { type: array, items: { $ref: "#/components/schemas/Restriction" } }
        conditionCodes: { type: array, items: { type: string } }
        previousCode: { type: string, description: The code before ÖSYM renumbered the programme. }
        upcomingQuota: { type: integer, description: The quota of the year after `dataYear`. }
        forecast: { $ref: "#/components/schemas/Forecast" }
    ProgrammeYear:
      type: object
      required: [year, minScore, minRank, quota, filled]
      properties:
        year: { type: integer }
        minScore:
          type: number
          format: double
          nullable: true
          description: Without `minRank` this is the last admitted score, not a cut-off.
        minRank:
          { type: integer, nullable: true, description: Null when the programme did not fill. }
        quota: { type: integer, nullable: true }
        filled: { type: integer, nullable: true, description: May exceed `quota`. }
        isRankEstimated:
          type: boolean
          description: "`minRank` is interpolated from the score distribution."
    Forecast:
      type: object
      description: >-
        Next year's cut-off as a log-logistic distribution. A rank is admitted with probability
        1 / (1 + exp((ln rank − ln cutoffRank) / logisticScale)).
      required: [cutoffRank, logisticScale]
      properties:
        cutoffRank: { type: integer }
        logisticScale: { type: number, format: double }
    Condition:
      type: object
      required: [code, text]
      properties:
        code: { type: string }
        text: { type: string }
    Subject:
      type: object
      required: [code, session, questionCount, testCode, name, englishName]
      properties:
        code: { type: string }
        session: { $ref: "#/components/schemas/Session" }
        questionCount: { type: integer }
        testCode: { type: string, description: Groups subjects for the half-net rule. }
        name: { type: string }
        englishName: { type: string }
    Coefficients:
      type: object
      required: [year, scoreType, base, weights]
      properties:
        year: { type: integer }
        scoreType: { $ref: "#/components/schemas/ScoreType" }
        base: { type: number, format: double }
        weights:
          type: object
          description: Points per net, by subject code.
          additionalProperties: { type: number, format: double }
    RankTable:
      type: object
      required: [year, scoreType, points]
      properties:
        year: { type: integer }
        scoreType: { $ref: "#/components/schemas/ScoreType" }
        points:
          type: array
          description: Strictly descending by score and strictly ascending by rank.
          items: { $ref: "#/components/schemas/RankPoint" }
    RankPoint:
      type: object
      required: [score, rank]
      properties:
        score: { type: number, format: double }
        rank: { type: integer }
    ExamConfig:
      type: object
      required: [examDate, catalogueVersion, dataYear, minBasicRawScore, isSample]
      properties:
        examDate: { type: string, format: date-time }
        examEndDate: { type: string, format: date-time }
        catalogueVersion: { $ref: "#/components/schemas/CatalogueVersion" }
        dataYear: { type: integer }
        minBasicRawScore:
          type: number
          format: double
          description: The TYT raw score below which no score type is computed.
        isSample: { type: boolean, description: The programmes and their figures are invented. }

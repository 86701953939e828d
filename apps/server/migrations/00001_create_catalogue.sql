-- +goose Up
CREATE DOMAIN score_type AS text CHECK (VALUE IN ('SAY', 'EA', 'SOZ', 'DIL', 'TYT'));

-- One row for each published version. Publishing accepts only a newer version, so the highest id is the newest.
CREATE TABLE releases (
    id                  integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    catalogue_version   text NOT NULL UNIQUE CHECK (catalogue_version ~ '^\d{1,9}(\.\d{1,9}){0,3}$'),
    data_year           integer NOT NULL,
    exam_date           timestamptz NOT NULL,
    exam_end_date       timestamptz CHECK (exam_end_date > exam_date),
    min_basic_raw_score double precision NOT NULL CHECK (min_basic_raw_score >= 0),
    is_sample           boolean NOT NULL,
    published_at        timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE subjects (
    release_id     integer NOT NULL REFERENCES releases,
    code           text NOT NULL,
    position       integer NOT NULL,
    session        text NOT NULL CHECK (session IN ('TYT', 'AYT', 'YDT')),
    test_code      text NOT NULL,
    name           text NOT NULL,
    english_name   text NOT NULL,
    question_count integer NOT NULL CHECK (question_count > 0),
    PRIMARY KEY (release_id, code),
    UNIQUE (release_id, position)
);

CREATE TABLE coefficients (
    release_id integer NOT NULL REFERENCES releases,
    year       integer NOT NULL,
    score_type score_type NOT NULL,
    base       double precision NOT NULL,
    PRIMARY KEY (release_id, year, score_type)
);

CREATE TABLE coefficient_weights (
    release_id   integer NOT NULL,
    year         integer NOT NULL,
    score_type   score_type NOT NULL,
    subject_code text NOT NULL,
    weight       double precision NOT NULL,
    PRIMARY KEY (release_id, year, score_type, subject_code),
    FOREIGN KEY (release_id, year, score_type) REFERENCES coefficients,
    FOREIGN KEY (release_id, subject_code) REFERENCES subjects
);

CREATE TABLE rank_points (
    release_id integer NOT NULL REFERENCES releases,
    year       integer NOT NULL,
    score_type score_type NOT NULL,
    score      double precision NOT NULL,
    rank       integer NOT NULL CHECK (rank > 0),
    PRIMARY KEY (release_id, year, score_type, rank),
    UNIQUE (release_id, year, score_type, score)
);

CREATE TABLE universities (
    release_id integer NOT NULL REFERENCES releases,
    code       text NOT NULL,
    name       text NOT NULL,
    kind       text NOT NULL CHECK (kind IN ('state', 'foundation', 'trnc', 'abroad')),
    city       text NOT NULL,
    aliases    text[],
    PRIMARY KEY (release_id, code)
);

CREATE TABLE departments (
    release_id   integer NOT NULL REFERENCES releases,
    name         text NOT NULL,
    english_name text,
    aliases      text[],
    PRIMARY KEY (release_id, name)
);

CREATE TABLE conditions (
    release_id integer NOT NULL REFERENCES releases,
    code       text NOT NULL,
    text       text NOT NULL,
    PRIMARY KEY (release_id, code)
);

CREATE TABLE programmes (
    release_id              integer NOT NULL,
    code                    text NOT NULL,
    university_code         text NOT NULL,
    name                    text NOT NULL,
    department              text NOT NULL,
    faculty                 text,
    city                    text NOT NULL,
    score_type              score_type NOT NULL,
    tuition                 text CHECK (tuition IN ('free', 'full', 'p25', 'p50', 'p75', 'scholarship')),
    language                text,
    duration_years          integer CHECK (duration_years > 0),
    education_type          text NOT NULL CHECK (education_type IN ('formal', 'evening', 'open', 'distance')),
    min_rank_requirement    integer CHECK (min_rank_requirement > 0),
    restrictions            text[] CHECK (restrictions <@ ARRAY[
        'turkish_nationals', 'trnc_nationals', 'women_only', 'men_only',
        'defence_ministry', 'interior_ministry', 'german_language_schools', 'mtok'
    ]),
    -- Not a reference: condition texts are optional, so a code may have no row in conditions.
    condition_codes         text[],
    previous_code           text,
    upcoming_quota          integer CHECK (upcoming_quota >= 0),
    forecast_cutoff_rank    integer CHECK (forecast_cutoff_rank > 0),
    forecast_logistic_scale double precision CHECK (forecast_logistic_scale > 0),
    PRIMARY KEY (release_id, code),
    FOREIGN KEY (release_id, university_code) REFERENCES universities,
    FOREIGN KEY (release_id, department) REFERENCES departments,
    CHECK ((forecast_cutoff_rank IS NULL) = (forecast_logistic_scale IS NULL))
);

CREATE TABLE programme_years (
    release_id        integer NOT NULL,
    programme_code    text NOT NULL,
    year              integer NOT NULL,
    min_score         double precision CHECK (min_score > 0),
    min_rank          integer CHECK (min_rank > 0),
    quota             integer CHECK (quota >= 0),
    filled            integer CHECK (filled >= 0),
    is_rank_estimated boolean NOT NULL,
    PRIMARY KEY (release_id, programme_code, year),
    FOREIGN KEY (release_id, programme_code) REFERENCES programmes,
    CHECK (min_rank IS NOT NULL OR NOT is_rank_estimated)
);

-- +goose Down
DROP TABLE programme_years, programmes, conditions, departments, universities, rank_points,
    coefficient_weights, coefficients, subjects, releases;
DROP DOMAIN score_type;

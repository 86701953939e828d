package catalogue

// ScoreType is the score by which a programme ranks candidates.
type ScoreType string

// The values of ScoreType.
const (
	ScoreTypeSAY ScoreType = "SAY"
	ScoreTypeEA  ScoreType = "EA"
	ScoreTypeSOZ ScoreType = "SOZ"
	ScoreTypeDIL ScoreType = "DIL"
	ScoreTypeTYT ScoreType = "TYT"
)

// ScoreTypes lists every ScoreType.
var ScoreTypes = []ScoreType{ScoreTypeSAY, ScoreTypeEA, ScoreTypeSOZ, ScoreTypeDIL, ScoreTypeTYT}

// Session is one sitting of the exam.
type Session string

// The values of Session.
const (
	SessionTYT Session = "TYT"
	SessionAYT Session = "AYT"
	SessionYDT Session = "YDT"
)

// Sessions lists every Session.
var Sessions = []Session{SessionTYT, SessionAYT, SessionYDT}

// UniversityKind is the legal status of a university.
type UniversityKind string

// The values of UniversityKind.
const (
	UniversityKindState      UniversityKind = "state"
	UniversityKindFoundation UniversityKind = "foundation"
	UniversityKindTRNC       UniversityKind = "trnc"
	UniversityKindAbroad     UniversityKind = "abroad"
)

// UniversityKinds lists every UniversityKind.
var UniversityKinds = []UniversityKind{
	UniversityKindState, UniversityKindFoundation, UniversityKindTRNC, UniversityKindAbroad,
}

// Tuition is a fee level; pNN is an NN% discount.
type Tuition string

// The values of Tuition.
const (
	TuitionFree        Tuition = "free"
	TuitionFull        Tuition = "full"
	TuitionP25         Tuition = "p25"
	TuitionP50         Tuition = "p50"
	TuitionP75         Tuition = "p75"
	TuitionScholarship Tuition = "scholarship"
)

// Tuitions lists every Tuition.
var Tuitions = []Tuition{TuitionFree, TuitionFull, TuitionP25, TuitionP50, TuitionP75, TuitionScholarship}

// EducationType is how a programme is taught.
type EducationType string

// The values of EducationType.
const (
	EducationTypeFormal   EducationType = "formal"
	EducationTypeEvening  EducationType = "evening"
	EducationTypeOpen     EducationType = "open"
	EducationTypeDistance EducationType = "distance"
)

// EducationTypes lists every EducationType.
var EducationTypes = []EducationType{
	EducationTypeFormal, EducationTypeEvening, EducationTypeOpen, EducationTypeDistance,
}

// Restriction limits who may list a programme.
type Restriction string

// The values of Restriction.
const (
	RestrictionTurkishNationals      Restriction = "turkish_nationals"
	RestrictionTRNCNationals         Restriction = "trnc_nationals"
	RestrictionWomenOnly             Restriction = "women_only"
	RestrictionMenOnly               Restriction = "men_only"
	RestrictionDefenceMinistry       Restriction = "defence_ministry"
	RestrictionInteriorMinistry      Restriction = "interior_ministry"
	RestrictionGermanLanguageSchools Restriction = "german_language_schools"
	RestrictionMTOK                  Restriction = "mtok"
)

// Restrictions lists every Restriction.
var Restrictions = []Restriction{
	RestrictionTurkishNationals, RestrictionTRNCNationals, RestrictionWomenOnly, RestrictionMenOnly,
	RestrictionDefenceMinistry, RestrictionInteriorMinistry, RestrictionGermanLanguageSchools, RestrictionMTOK,
}

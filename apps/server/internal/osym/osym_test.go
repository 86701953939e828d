package osym_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"siram/internal/osym"
	"siram/internal/osym/osymtest"
)

const resultPrefix = "190010001|DEVLET|ÖRNEK ÜNİVERSİTESİ (İZMİR)|HUKUK FAKÜLTESİ|Hukuk|"

var exampleUniversity = osym.University{Name: "Örnek Üniversitesi", Kind: "state", City: "İzmir"}

func readTable(t *testing.T, path string) osym.Table {
	t.Helper()
	tables, err := osym.ReadWorkbook(path)
	require.NoError(t, err)
	require.Len(t, tables, 1)
	return tables[0]
}

func TestReadWorkbookParsesGeneralQuotaOfResults(t *testing.T) {
	for name, path := range map[string]string{
		"text cells":    osymtest.WriteResults(t, 2022, resultPrefix+"EA|60|62|412,34567|2|1|350.5"),
		"numeric cells": osymtest.WriteResults(t, 2022, "="+resultPrefix+"EA|=60|=62|=412.34567|--|--|--"),
		"second sheet with other headers in another order": osymtest.WriteWorkbook(t, []string{"Notlar"}, []string{
			"TABLO-4 2022 Yılı Merkezi Yerleştirme",
			"||||||Okul Birincisi Yerleştirme||Genel Yerleştirme",
			"Program Adı|Program Kodu|Üniversites Türü|Üniversite Adı|Meslek Yüksekokul Adı|Puan Türü|" +
				"OB Kont.|OBK En Küçük Puan|Genel Kont.|Genel Yerl.|En Küçük Puan",
			"Hukuk|190010001|DEVLET|ÖRNEK ÜNİVERSİTESİ (İZMİR)|Hukuk Fakültesi|EA|2|350.5|60|62|412.34567",
		}),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, osym.Table{Path: path, Kind: osym.KindResults, Year: 2022, Number: 4, Rows: []osym.Row{{
				Code: "190010001", Name: "Hukuk", Faculty: "Hukuk Fakültesi", University: exampleUniversity, ScoreType: "EA",
				Quota: new(60), PlacedCount: new(62), MinScore: new(412.34567),
			}}}, readTable(t, path))
		})
	}
}

func TestReadWorkbookParsesGuide(t *testing.T) {
	for name, path := range map[string]string{
		"xlsx": osymtest.WriteGuide(t, 2026,
			"|ÖRNEK ÜNİVERSİTESİ (İZMİR) (Devlet Üniversitesi)",
			"|HUKUK FAKÜLTESİ",
			"190010001|  Hukuk|4|EA|60|22, 162|18500|412.34567"),
		"xls": "testdata/guide.xls", // The same rows, saved by LibreOffice: excelize cannot write this format.
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, osym.Table{Path: path, Kind: osym.KindGuide, Year: 2026, Number: 4, Rows: []osym.Row{{
				Code: "190010001", Name: "Hukuk", Faculty: "Hukuk Fakültesi", University: exampleUniversity, ScoreType: "EA",
				Quota: new(60), DurationYears: new(4), ConditionCodes: []string{"22", "162"},
				PreviousRank: new(18500), PreviousScore: new(412.34567),
			}}}, readTable(t, path))
		})
	}
}

func TestReadWorkbookIdentifiesTable3ByScoreType(t *testing.T) {
	path := osymtest.WriteGuide(t, 2026, "190050001|Aşçılık|2|TYT|30")

	assert.Equal(t, 3, readTable(t, path).Number)
}

func TestReadWorkbookDistinguishesNewFromUnfilledProgrammes(t *testing.T) {
	for previousResult, expected := range map[string]bool{"...|----": true, "…|": true, "|": false} {
		path := osymtest.WriteGuide(t, 2026, "190010001|Tarih|4|SÖZ|60||"+previousResult)

		assert.Equal(t, expected, readTable(t, path).Rows[0].IsNew, previousResult)
	}
}

func TestReadWorkbookAssignsGuideHeadingsAndSkipsFootnotes(t *testing.T) {
	path := osymtest.WriteGuide(t, 2026,
		"|BİRİNCİ ÜNİVERSİTE (BAKÜ-AZERBAYCAN)*", "|FEN FAKÜLTESİ", "490010001|Fizik|4|SAY|10",
		"|*Dipnot", "490010002|Kimya|4|SAY|10",
		"|TIP FAKÜLTESİ", "490010003|Tıp|6|SAY|10",
		"|Özerk statüye sahiptir.", "|İKİNCİ MESLEK YÜKSEKOKULU (Vakıf Üniversitesi)", "|DİL OKULU", "290010001|Çeviri|4|DİL|10")

	var actual []string
	for _, row := range readTable(t, path).Rows {
		actual = append(actual, row.University.Name+"/"+row.Faculty)
	}

	assert.Equal(t, []string{
		"Birinci Üniversite/Fen Fakültesi", "Birinci Üniversite/Fen Fakültesi", "Birinci Üniversite/Tıp Fakültesi",
		"İkinci Meslek Yüksekokulu/Dil Okulu",
	}, actual)
}

//! `GET /places` on the bundled gazetteer.

use serde_json::json;

use crate::support::api_client::assert_error;
use crate::support::test_app::TestApp;

/// Each case is a query and its expected first result, as "name, region".
async fn assert_first_results(cases: &[(&str, &str)]) {
    let app = TestApp::start().await;
    for (query, expected_label) in cases {
        let places = app.api.search_places(query).await;
        let label = places
            .first()
            .map(|place| ["name", "region"].map(|field| place[field].as_str().unwrap()).join(", "));
        assert_eq!(label.as_deref(), Some(*expected_label), "{query}");
    }
}

#[tokio::test]
async fn a_place_has_its_area_position_elevation_and_time_zone() {
    let app = TestApp::start().await;
    let place = &app.api.search_places("abisko").await[0];
    let expected_place = json!({
        "id": place["id"], "name": "Abisko", "region": "Norrbotten", "country": "Sweden",
        "lat": 68.35, "lon": 18.83, "elevationM": 406, "timeZone": "Europe/Stockholm",
    });
    assert_eq!(*place, expected_place);
}

#[tokio::test]
async fn aurora_destinations_rank_first() {
    assert_first_results(&[
        ("tromso", "Tromsø, Troms og Finnmark"),
        ("sodankyla", "Sodankylä, Lapland"),
        ("ny alesund", "Ny-Ålesund, Svalbard"),
        ("churchill", "Churchill, Manitoba"),
    ])
    .await;
}

#[tokio::test]
async fn a_prefix_finds_the_place() {
    assert_first_results(&[
        ("reyk", "Reykjavík, Capital Region"),
        ("fair", "Fairbanks, Alaska"),
        ("san f", "San Francisco, California"),
    ])
    .await;
}

#[tokio::test]
async fn another_name_finds_the_place() {
    assert_first_results(&[
        ("munich", "Munich, Bavaria"),
        ("München", "Munich, Bavaria"),
        ("Sodankylae", "Sodankylä, Lapland"),
        ("Мурманск", "Murmansk, Murmansk"),
        ("st petersburg", "Saint Petersburg, St.-Petersburg"),
        ("ft mcmurray", "Fort McMurray, Alberta"),
        ("tekapo", "Lake Tekapo, Canterbury"),
    ])
    .await;
}

#[tokio::test]
async fn a_region_or_country_selects_among_equal_names() {
    assert_first_results(&[
        (" tromso, norway", "Tromsø, Troms og Finnmark"),
        ("churchill, victoria", "Churchill, Victoria"),
        ("London, ON", "London, Ontario"),
        ("fairbanks ak", "Fairbanks, Alaska"),
        ("paris tx usa", "Paris, Texas"),
        ("vik ísland", "Vík í Mýrdal, South"),
    ])
    .await;
}

#[tokio::test]
async fn a_region_or_country_alone_finds_its_main_place() {
    assert_first_results(&[
        ("svalbard", "Longyearbyen, Svalbard"),
        ("Iceland", "Reykjavík, Capital Region"),
        ("lapland, finland", "Rovaniemi, Lapland"),
    ])
    .await;
}

#[tokio::test]
async fn untidy_input_gives_the_same_results_as_clean_input() {
    let app = TestApp::start().await;
    let cases = [
        ("TROMSØ", "tromso"),
        ("\u{feff} \"Tromsø\"\r\n", "tromso"),
        ("Sodankyla\u{308}", "sodankyla"),
        ("Ny‑Ålesund", "ny alesund"),
        ("St. John’s", "st john's"),
        ("Kiruna ,  (Sweden).", "kiruna sweden"),
    ];
    for (query, clean_query) in cases {
        let expected_places = app.api.search_places(clean_query).await;
        assert!(!expected_places.is_empty(), "{clean_query}");
        assert_eq!(app.api.search_places(query).await, expected_places, "{query}");
    }
}

#[tokio::test]
async fn a_query_without_a_match_gives_an_empty_list() {
    let app = TestApp::start().await;
    for query in ["", "  ", "%", "\0", "zzzzzz", &"ø".repeat(100)] {
        assert!(app.api.search_places(query).await.is_empty(), "{query:?}");
    }
}

#[tokio::test]
async fn a_missing_or_too_long_query_is_refused_by_name() {
    let app = TestApp::start().await;
    for path in ["/places", &format!("/places?query={}", "a".repeat(101))] {
        let message = assert_error(app.api.get_path(path).await, 400, "invalidRequest").await;
        assert!(message.contains("query"), "{message}");
    }
}

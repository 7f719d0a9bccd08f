from config.settings.environment import env, read_country_codes

PHOTON_URL: str = env.str("PHOTON_URL", default="")
# Photon answers 400 to a language that its index was not imported with.
PHOTON_LANGUAGES: list[str] = env.list("PHOTON_LANGUAGES", default=["en", "de", "fr"])
NOMINATIM_URL: str = env.str("NOMINATIM_URL", default="")
GEOCODING_BLOCKED_COUNTRIES = read_country_codes("GEOCODING_BLOCKED_COUNTRIES")

# All street-level sources share this time, which leaves the gazetteer 2.5 s of the route's 6 s.
GEOCODING_UPSTREAM_TIMEOUT_SECONDS = 3.5
# How often a source that keeps failing is tried again.
GEOCODING_RETRY_INTERVAL_SECONDS: int = env.int("GEOCODING_RETRY_INTERVAL_SECONDS", default=30)
GEOCODING_CACHE_SECONDS: int = env.int("GEOCODING_CACHE_SECONDS", default=24 * 60 * 60)

GEOCODING_THROTTLE_RATES = {"geocode": "120/min"}

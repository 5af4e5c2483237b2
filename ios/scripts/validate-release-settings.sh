#!/bin/sh
# Xcode build phase. Fails a Release build whose build settings are incomplete.
[ "$CONFIGURATION" = Debug ] && exit 0

exit_code=0

report_error() {
  echo "error: $1 (see docs/release.md)" >&2
  exit_code=1
}

for key in LUNCHWARD_API_BASE_URL LUNCHWARD_TERMS_URL LUNCHWARD_PRIVACY_URL; do
  case "$(printenv "$key")" in
    https://?*) ;;
    *) report_error "$key must be an https URL" ;;
  esac
done
[ -n "$LUNCHWARD_MAPS_API_KEY" ] || report_error "LUNCHWARD_MAPS_API_KEY is not set"

exit "$exit_code"

#!/bin/sh
# Xcode build phase. Fails a build for the App Store whose build settings are incomplete.
if [ "$CONFIGURATION" = Debug ] || [ "$LUNCHWARD_FIELD_TEST" = YES ]; then
  exit 0
fi

exit_code=0

report_error() {
  echo "error: $1 (see docs/release.md)" >&2
  exit_code=1
}

for key in LUNCHWARD_API_BASE_URL LUNCHWARD_MAPS_API_KEY; do
  [ -n "$(printenv "$key")" ] || report_error "$key is not set"
done
for key in LUNCHWARD_API_BASE_URL LUNCHWARD_TERMS_URL LUNCHWARD_PRIVACY_URL; do
  case "$(printenv "$key")" in
    '' | https://?*) ;;
    *) report_error "$key must be an https URL" ;;
  esac
done

exit "$exit_code"

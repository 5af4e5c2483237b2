#!/bin/sh
# Xcode build phase. Lets a Debug build reach Metro and the development server over HTTP.
set -e
[ "$CONFIGURATION" = Debug ] || exit 0

plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' "$plist_path"
plutil -replace NSLocalNetworkUsageDescription \
  -string 'This debug build connects to Metro and the development server.' "$plist_path"

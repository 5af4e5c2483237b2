#!/bin/sh
# Xcode build phase. Lets debug and field-test builds reach a development server over HTTP.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  transport_security='{"NSAllowsLocalNetworking":true}'
elif [ "$LUNCHWARD_FIELD_TEST" = YES ]; then
  # NSAllowsLocalNetworking does not cover the host name of a VPN or a tunnel.
  transport_security='{"NSAllowsArbitraryLoads":true}'
else
  exit 0
fi

plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity -json "$transport_security" "$plist_path"
plutil -replace NSLocalNetworkUsageDescription \
  -string 'This build connects to a development server.' "$plist_path"

#!/bin/sh
# An Xcode build phase. A debug build gets plain HTTP on the local network, for Metro and the development server.
# A release build keeps the HTTPS-only Info.plist, and fails when .env is incomplete.
set -eu

if [ "$CONFIGURATION" = "Debug" ]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription -string "Debug builds connect to Metro and the development server." "$info_plist"
  exit 0
fi

for key in API_URL GOOGLE_MAPS_API_KEY_IOS BACKGROUND_GEOLOCATION_LICENSE_IOS; do
  if [ -z "$(printenv "$key")" ]; then
    echo "error: $key must be set in .env for a release build" >&2
    exit 1
  fi
done

case "$API_URL" in
  https://*) ;;
  *)
    echo "error: API_URL must start with https:// in a release build, received $API_URL" >&2
    exit 1
    ;;
esac

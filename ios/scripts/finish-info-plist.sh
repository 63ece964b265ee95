#!/bin/sh
# Writes what differs between builds into the built app's Info.plist. It runs in the same environment as
# the bundler, so native code and JavaScript agree on whether Bugsnag is on.
set -eu

plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

plutil -replace BugsnagAPIKey -string "${BUGSNAG_API_KEY:-}" "$plist"

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and the sandbox speak plain HTTP.
  plutil -replace NSAppTransportSecurity -json '{ "NSAllowsLocalNetworking": true }' "$plist"
fi

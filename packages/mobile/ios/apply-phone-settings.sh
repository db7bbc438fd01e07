#!/bin/bash
# An Xcode build phase: writes PhoneSettings.json into the app. A release fails
# on an unfit API_URL, and loses the cleartext exception that Metro needs.
set -euo pipefail

cd "$PROJECT_DIR/.."
settings_path="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/PhoneSettings.json"
print_settings=("$NODE_BINARY" --import tsx scripts/printPhoneSettings.ts)

if [[ "$CONFIGURATION" == *Debug* ]]; then
  "${print_settings[@]}" >"$settings_path"
else
  "${print_settings[@]}" --release >"$settings_path"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi

#!/bin/sh
# A release that cannot reach its server, or cannot track, must not reach a driver.
set -eu

[ "$CONFIGURATION" = Debug ] && exit 0

# The last line that sets it is the one that the app gets.
if ! grep -Es '^(export +)?SERVER_URL *=' "$SRCROOT/../.env.release" | tail -n 1 |
  grep -Eiq "^[^=]*= *[\"']?https://[^[:space:]/\"'][^[:space:]]*[[:space:]]*$"; then
  echo 'error: A release needs SERVER_URL=https://... in app/.env.release.' >&2
  exit 1
fi

if [ -z "${LANDAU_GEOLOCATION_LICENCE:-}" ]; then
  echo 'error: A release needs LANDAU_GEOLOCATION_LICENCE in app/ios/Local.xcconfig.' >&2
  exit 1
fi

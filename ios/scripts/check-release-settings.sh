#!/bin/sh
# Stops a release build that could not reach its server.
set -eu

[ "$CONFIGURATION" = Debug ] && exit 0

case "${TARE_API_URL:-}" in
  https://?*) ;;
  *)
    echo "error: A release build needs a TARE_API_URL that starts with https://. See docs/phones.md." >&2
    exit 1
    ;;
esac

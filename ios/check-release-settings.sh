#!/bin/sh
# Xcode build phase: a release build must reach its server over HTTPS.
[ "$CONFIGURATION" = Release ] || exit 0

if ! grep -Eqs "^SERVER_URL=[\"']?https://" "$SRCROOT/../.env.release"; then
  echo "error: SERVER_URL in .env.release must start with https://"
  exit 1
fi

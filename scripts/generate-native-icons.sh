#!/bin/sh
# Renders the bitmap icons from the logo. Needs rsvg-convert and ImageMagick. Run it from the repository root.
# Android's adaptive and notification icons are vector drawables that repeat the logo's two shapes.
set -eu

logo=src/shared/assets/logo.svg

# Arguments: icon size in px, logo size as a percentage, background colour, output path.
render_icon() {
  mkdir -p "$(dirname "$4")"
  # A triangle looks centred when it is slightly above the centre. App Store icons must have no alpha channel.
  rsvg-convert --width $(($1 * $2 / 100)) "$logo" |
    convert - -background "$3" -gravity center -extent "$1x$1+0+$(($1 * 3 / 100))" -alpha remove -strip "PNG24:$4"
}

render_icon 1024 68 '#070B16' ios/Trigpoint/Images.xcassets/AppIcon.appiconset/AppIcon.png
# A lighter background, which stays distinct from the watch's black screen.
render_icon 1024 62 '#172036' ios/TrigpointWatch/Assets.xcassets/AppIcon.appiconset/AppIcon.png
# Only Android 7 uses a bitmap, and it scales this one down.
render_icon 192 68 '#070B16' android/shared/res/mipmap-xxxhdpi/ic_launcher.png

for scale in 2 3; do
  rsvg-convert --width $((96 * scale)) "$logo" --output "ios/Trigpoint/Images.xcassets/LaunchLogo.imageset/LaunchLogo@${scale}x.png"
done

//! Detects truncated JPEG files, which the decoder would silently complete with grey pixels.

const MARKER_PREFIX: u8 = 0xFF;
const END_OF_IMAGE: u8 = 0xD9;

/// Skips whole segments, since an EXIF thumbnail has its own end marker. Data may follow the end
/// marker, as the video of a motion photo does.
pub fn has_end_marker(jpeg: &[u8]) -> bool {
    let mut offset = 0;
    while let Some(remaining_bytes) = jpeg.get(offset..) {
        offset += match *remaining_bytes {
            [MARKER_PREFIX, END_OF_IMAGE, ..] => return true,
            // The markers that a segment length follows.
            [MARKER_PREFIX, 0xC0..=0xCF | 0xDA..=0xFE, high, low, ..] => {
                2 + usize::from(u16::from_be_bytes([high, low]))
            }
            _ => 1,
        };
    }
    false
}

import { View } from 'react-native';
import ProgressRing from './ProgressRing';
import TagEmoji from './TagEmoji';
import { TONES } from './tones';

const EMOJI_SIZE_RATIO = 0.4;

function getTone(progressPercent) {
  if (progressPercent === null) {
    return TONES.neutral;
  }
  return progressPercent === 100 ? TONES.error : TONES.accent;
}

/** A null `progressPercent` (no threshold) draws no ring. */
const TagAvatar = ({
  icon,
  size,
  progressPercent,
  tone = getTone(progressPercent),
}) => {
  const hasRing = progressPercent !== null;
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      {hasRing && (
        <View className="absolute inset-0">
          <ProgressRing
            size={size}
            percent={progressPercent}
            color={tone.color}
          />
        </View>
      )}
      <View
        className={`items-center justify-center rounded-full ${tone.background} ${hasRing ? 'h-3/4 w-3/4' : 'h-full w-full'}`}
      >
        <TagEmoji icon={icon} size={size * EMOJI_SIZE_RATIO} />
      </View>
    </View>
  );
};

export default TagAvatar;

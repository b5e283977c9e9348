import { useEffect, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useThemeColors } from "@/hooks/useThemeColors";
import type { ColorToken } from "@/lib/color-theme/tokens";

const PARTICLE_COLORS: ColorToken[] = ["primary", "star", "success", "taxi", "danger"];
const PARTICLES_PER_COLOR = 8;
const DURATION_MS = 2200;

/** Velocities are in window widths per animation. */
interface Particle {
  id: string;
  color: ColorToken;
  velocityX: number;
  velocityY: number;
  rotationDegrees: number;
}

function createParticles(): Particle[] {
  return PARTICLE_COLORS.flatMap((color) =>
    Array.from({ length: PARTICLES_PER_COLOR }, (_, index) => ({
      id: `${color}-${index}`,
      color,
      velocityX: (Math.random() - 0.5) * 1.8,
      velocityY: Math.random() * -1.7,
      rotationDegrees: (Math.random() - 0.5) * 1440,
    })),
  );
}

interface ConfettiParticleProps {
  particle: Particle;
  progress: SharedValue<number>;
}

function ConfettiParticle({ particle, progress }: ConfettiParticleProps) {
  const { width } = useWindowDimensions();
  const backgroundColor = useThemeColors()[particle.color];
  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    return {
      opacity: interpolate(time, [0, 0.05, 0.8, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: width * particle.velocityX * time },
        { translateY: width * (particle.velocityY + 1.8 * time) * time },
        { rotate: `${particle.rotationDegrees * time}deg` },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        { position: "absolute", width: 7, height: 12, borderRadius: 2, backgroundColor },
        motionStyle,
      ]}
    />
  );
}

/** Plays once over its parent. Under reduced motion it skips to the end, where nothing shows. */
export function Confetti() {
  const [particles] = useState(createParticles);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  return (
    <View
      aria-hidden
      className="absolute inset-0 items-center overflow-hidden"
      style={{ pointerEvents: "none" }}
    >
      <View className="top-1/4">
        {particles.map((particle) => (
          <ConfettiParticle key={particle.id} particle={particle} progress={progress} />
        ))}
      </View>
    </View>
  );
}

import { View } from "react-native";

const TOP = { x: 0.5, y: 0 };
const BOTTOM = { x: 0.5, y: 1 };

const LinearGradient = ({ colors, start = TOP, end = BOTTOM, style }) => {
  const radians = Math.atan2(end.x - start.x, start.y - end.y);
  const backgroundImage = `linear-gradient(${radians}rad, ${colors.join()})`;

  return <View style={[style, { backgroundImage }]} />;
};

export default LinearGradient;

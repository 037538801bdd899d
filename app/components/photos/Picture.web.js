const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'cover' }

// react-native-web's Image makes three elements and draws three times for each picture.
export default function Picture({ uri, onError }) {
  return <img src={uri} alt='' decoding='async' draggable={false} onError={onError} style={FILL} />
}

/* Makes the browser preview behave as a phone does. Metro leaves this file out of phone bundles. */

/* A field draws its own focus border, and a backdrop has none. */
input,
textarea,
[tabindex="-1"] {
	outline: none;
}

/* A multiline TextInput grows with its text. */
textarea {
	field-sizing: content;
}

/* Unlike React Native, react-native-web does not mirror the alignment of a Text. */
[dir="rtl"] .text-left:not(.text-center) {
	text-align: right;
}

/* react-native-web's FlatList cannot handle the negative scroll offsets of a right-to-left list. */
[data-testid="gallery-pages"] {
	direction: ltr;
}

// Hermes has no plural rules of its own, and Arabic has six forms.
import 'intl-pluralrules';

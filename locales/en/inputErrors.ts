export const inputErrors = {
  amount: {
    empty: 'Enter an amount.',
    not_a_number: 'Enter the amount in figures, like 5000.',
    unexpected_text: 'Enter only the amount in figures, without other words or signs.',
    multiple_amounts: 'Enter one amount, not a range or several amounts.',
    unclear_separators: 'Check the spaces, dots and commas: this amount can be read two ways.',
    negative: 'The amount cannot be negative. Remove the minus sign.',
    zero: 'The amount must be more than 0.',
    decimals_not_allowed: 'This currency has no cents. Enter a whole amount.',
    too_many_decimals: 'There are too many digits after the decimal point.',
    too_large: 'This amount is too large. Check the number of zeros.',
  },
  count: {
    empty: 'Enter a number.',
    not_a_whole_number: 'Enter a whole number, like 12.',
    too_large: 'This number is too large. Check the number of zeros.',
  },
  phone: {
    empty: 'Enter a phone number.',
    invalid_characters: 'Use only digits, with + before a country code.',
    multiple_numbers: 'Enter only one phone number.',
    unknown_calling_code: 'Start with + and a valid country code, like +234.',
    too_short: 'This number is too short. Check for a missing digit.',
    too_long: 'This number is too long. For another country, start with + and its code.',
    now_ten_digits: 'Numbers in this country now have 10 digits. Add the two new digits in front.',
    invalid_number: 'This number does not exist in this country. Check each digit.',
  },
  cityName: {
    empty: 'Type the name of your city.',
    invalid_name: 'Type the city’s name in letters, without symbols.',
    too_long: 'A city’s name can have 80 characters at most.',
  },
};

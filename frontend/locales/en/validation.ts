export const validation = {
  tooLong: "Use at most {{max}} characters.",
  minutes: "Enter a whole number from {{min}} to {{max}}.",
  code: "Enter the 6 digits from the e-mail.",
  itemCode: "A code can have at most {{max}} characters.",
  itemDescription: {
    required: "Say what the item is.",
    too_long: "An item can have at most {{max}} characters.",
  },
  customerName: {
    required: "Enter the customer’s name.",
    too_long: "A name can have at most {{max}} characters.",
  },
  title: {
    required: "Enter a name for the session.",
    too_long: "A name can have at most {{max}} characters.",
  },
  price: {
    required: "Enter a price.",
    malformed: "That price isn’t clear. Type just the number, like 15.50.",
    not_positive: "The price must be more than 0.",
    too_large: "The price can be at most {{max}}.",
    too_many_decimals: "That price has too many decimals for this currency.",
  },
  phone: {
    invalid: "That isn’t a full phone number. Check the area code and digits.",
    region_required: "Start with + and the country code, or set your phone country in Settings.",
  },
  email: {
    required: "Enter your e-mail address.",
    malformed: "That doesn’t look like an e-mail address.",
  },
  password: {
    required: "Enter your password.",
    too_short: "Use at least {{min}} characters.",
    too_long: "Use at most {{max}} characters.",
  },
  template: {
    required: "Write a message, or tap Reset.",
    too_long: "Use at most {{max}} characters.",
    unknown_placeholder: "Dibsbook can’t fill in {{placeholder}}. Use one of the four below.",
  },
}

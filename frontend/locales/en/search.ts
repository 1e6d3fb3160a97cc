export const search = {
  title: "Search",
  label: "Customer, item or code",
  customersLabel: "Search customers",
  introTitle: "Find any order",
  introText: "Type part of a name, an item or a code. Search covers every session.",
  noResultsTitle: "Nothing found",
  noResultsText: "Check the spelling, or try fewer letters.",
}

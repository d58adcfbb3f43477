import type { MessageKey } from "@/lib/i18n/messages";

export type Attribution = { name: string; url: string; message: MessageKey; license?: string };

export const DATA_ATTRIBUTIONS: Attribution[] = [
  {
    name: "European Central Bank",
    url: "https://www.ecb.europa.eu/stats/policy_and_exchange_rates/euro_reference_exchange_rates/html/index.en.html",
    message: "about.exchangeRates",
  },
  {
    name: "BC Liquor Distribution Branch",
    url: "https://www2.gov.bc.ca/gov/content/data/policy-standards/open-data/open-government-licence-bc",
    message: "about.britishColumbiaPrices",
  },
  {
    name: "Oregon Liquor and Cannabis Commission",
    url: "https://www.oregon.gov/olcc",
    message: "about.oregonPrices",
  },
];

export const SOFTWARE_ATTRIBUTIONS: Attribution[] = [
  {
    name: "Fraunces",
    url: "https://github.com/undercasetype/Fraunces",
    message: "about.font",
    license: "SIL OFL 1.1",
  },
  {
    name: "Inter",
    url: "https://github.com/rsms/inter",
    message: "about.font",
    license: "SIL OFL 1.1",
  },
  {
    name: "Material Design Icons",
    url: "https://github.com/Templarian/MaterialDesign",
    message: "about.icons",
    license: "Apache 2.0",
  },
  {
    name: "PaddleOCR",
    url: "https://github.com/PaddlePaddle/PaddleOCR",
    message: "about.textRecognition",
    license: "Apache 2.0",
  },
  {
    name: "RapidOCR",
    url: "https://github.com/RapidAI/RapidOCR",
    message: "about.textRecognition",
    license: "Apache 2.0",
  },
];

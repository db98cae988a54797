import { ApiMember } from "../e2e/support/server";

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

export const DATA_SETS = {
  ordinary: {
    organisation: "Shree Finserv",
    members: ["Anita Desai", "Ravi Kumar", "Meena Pillai", "Arjun Singh"],
    borrowers: [
      "Sunita Verma",
      "Imran Shaikh",
      "Karthik Iyer",
      "पूजा शर्मा",
      "Harpreet Kaur",
      "Mohan Das",
      "Farida Khan",
    ],
    lenders: ["HDFC Bank", "Bajaj Finance", "ICICI Bank", "SBI", "Axis Bank"],
    loanTypes: ["Home loan", "Business loan", "Car loan"],
    amounts: [4_200_000, 1_500_000, 850_000, 2_500_000, 300_000],
    texts: ["Collect GST returns", "Confirm bank visit", "Ask for salary slips"],
  },
  extreme: {
    organisation: "Shree Siddhivinayak Financial Consultants and Loan Services",
    members: [
      "Anantalakshmi Venkataramanan Desai-Kulkarni",
      "Raviprakashsinh Dharmendrasinh Chudasama",
      "मीनाक्षी सुंदरेश्वरन पिल्लई चतुर्वेदी",
      "A",
    ],
    borrowers: [
      "Venkatanarasimharajuvaripeta Lakshminarayanan Subrahmanyam K",
      "श्रीमती राजराजेश्वरी विश्वनाथप्रसाद चतुर्वेदी-श्रीवास्तव",
      "Om",
      "Mohammed Abdul Rahman Siddiqui Al-Hashimi",
      "M/s Annapurna Agro Industries Private Limited",
      "Bo",
      "=1+1 <b>",
    ],
    lenders: [
      "Cholamandalam Investment and Finance Company Limited",
      "Mahindra & Mahindra Financial Services",
    ],
    loanTypes: ["Loan against commercial property with overdraft"],
    amounts: [100_000_000, 99_999_999.99],
    texts: [
      "Collect the last three years of audited returns, the partnership deed and all twelve bank statements before Friday",
    ],
  },
};

const getItem = (items, index) => items[index % items.length];
const formatDaysAgo = (dayCount) =>
  new Date(Date.now() - dayCount * DAY_MS).toISOString().slice(0, 10);

/** Creates an agency with two years of history and five applications that are active today. */
export async function createAgency(data) {
  const manager = await ApiMember.createManager(data.organisation, data.members[0]);
  const agents = [];
  for (const name of data.members.slice(1)) agents.push(await manager.createMember(name));
  await manager.importCsv(buildHistory(data));
  await manager.sendRequest("PATCH", `/members/${agents[2].profile.id}`, { active: false });

  const [agent] = agents;
  const findId = async (path, name) =>
    (await manager.sendRequest("GET", path)).items.find((item) => item.name === name).id;
  const applications = [];
  for (const [index, dueInHours] of [...[0.5, -24, 72, -0.5, null].entries()].reverse()) {
    const values = {
      borrowerName: getItem(data.borrowers, index),
      borrowerPhone: `812345678${index}`,
      amountRequested: getItem(data.amounts, index),
      lenderId: await findId("/lenders", getItem(data.lenders, index)),
      loanTypeId: await findId("/loan-types", getItem(data.loanTypes, index)),
      pan: "ABCPV1234K",
      city: "Pune",
    };
    const application = await agent.createApplication(values, [{ status: "in_progress" }]);
    await agent.sendRequest("POST", `/applications/${application.id}/notes`, {
      callOutcome: "spoke",
      text: getItem(data.texts, 2),
    });
    if (dueInHours)
      await agent.createFollowUp(
        application,
        new Date(Date.now() + dueInHours * HOUR_MS),
        getItem(data.texts, index),
      );
    applications.unshift(application);
  }
  return { manager, agent, applications };
}

function buildHistory(data) {
  const openStatuses = ["New", "In progress", "In progress", "Sanctioned", "Reject"];
  const rows = Array.from({ length: 260 }, (_, index) => {
    const isOpen = index < 44;
    const status = isOpen ? getItem(openStatuses, index) : "Disbursed";
    const ageDays = isOpen ? 1 + (index % 11) : 30 + ((index * index * 13) % 677);
    const amount = getItem(data.amounts, index + (index >> 2));
    return [
      getItem(data.borrowers, index),
      7_000_000_000 + index,
      amount,
      getItem(data.loanTypes, index),
      getItem(data.lenders, index >> 1),
      status,
      formatDaysAgo(ageDays),
      data.members[getItem([1, 2, 2, 0, 1, 2, 3, 1, 2], index)],
      ["Sanctioned", "Disbursed"].includes(status) ? amount : "",
      isOpen ? "" : amount,
      isOpen ? "" : formatDaysAgo(ageDays - 25),
    ].join(",");
  });
  return [
    "Name,Mobile,Amount,Loan Type,Bank,Status,Date,Assigned To,Sanction Amount,Disbursed Amount,Disb Date",
    ...rows,
  ];
}

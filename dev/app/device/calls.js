export const callStandIns = (phone) => ({ dial: async (dialled) => phone.setState({ dialled }) });

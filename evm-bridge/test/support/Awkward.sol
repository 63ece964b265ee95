// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.20;

import "Token.sol";

/// Strays from ERC-20 in one way at a time.
contract QuirkyToken is Token {
    bytes32 private quirk;

    function setQuirk(string calldata name) external {
        quirk = bytes32(bytes(name));
    }

    function confiscate(address holder) external {
        balanceOf[holder] = 0;
    }

    /// As anyone can have a real token log, with a `transferFrom` of nothing.
    function logNothingMoved(address from, address to) external {
        emit Transfer(from, to, 0);
    }

    function transfer(address to, uint256 amount) public override returns (bool) {
        require(quirk != "reverts");
        if (quirk == "returns false") return false;

        if (quirk == "skims unseen" || quirk == "takes a fee") {
            move(address(1), amount / 10);
            move(to, amount - amount / 10);
        } else if (quirk != "only logs") {
            move(to, amount);
        }

        if (quirk == "takes a fee") emit Transfer(msg.sender, to, amount - amount / 10);
        else if (quirk != "logs nothing") emit Transfer(msg.sender, to, amount);

        if (quirk == "returns nothing") {
            assembly {
                return(0, 0)
            }
        }
        return quirk != "pays but returns false";
    }
}

/// A smart wallet, as a sender and as a recipient.
contract Wallet {
    bytes32 private mood;

    function setMood(string calldata name) external {
        mood = bytes32(bytes(name));
    }

    receive() external payable {
        require(mood != "refuses");
        while (mood == "burns gas") {}

        // For some 30,000 gas, a trace of these calls takes 6 MB.
        if (mood == "floods traces") {
            assembly {
                for { let i } lt(i, 100) { i := add(i, 1) } { pop(staticcall(0, caller(), 0, 32768, 0, 0)) }
            }
        }
    }

    function payTokens(Token token, address[] calldata to, uint256[] calldata amounts) external {
        for (uint256 i; i < to.length; i++) token.transfer(to[i], amounts[i]);
    }

    function payCoins(address payable[] calldata to) external payable {
        for (uint256 i; i < to.length; i++) to[i].transfer(msg.value / to.length);
    }

    function payAndRevert(address payable to) external payable {
        to.transfer(msg.value);
        revert();
    }

    /// The transaction succeeds, and so does the innermost payment, but the call between them undoes it.
    function feignPayment(address payable to) external payable {
        try this.payAndRevert{value: msg.value}(to) {} catch {}
    }

    function payByEnding(address payable to) external payable {
        selfdestruct(to);
    }
}

/// The two functions of the OP Stack's gas price oracle that the bridge calls.
contract FeeOracle {
    function getL1Fee(bytes calldata) external pure returns (uint256) {
        return 0.002 ether;
    }

    function getOperatorFee(uint256) external pure returns (uint256) {
        return 0.001 ether;
    }
}
